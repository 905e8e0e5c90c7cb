import { withPodfileProperties, type ConfigPlugin } from "expo/config-plugins";

/** React Native Firebase gets its SDK from Swift Package Manager, which needs dynamic frameworks. */
const withDynamicFrameworks: ConfigPlugin = (config) =>
  withPodfileProperties(config, (mod) => {
    mod.modResults["ios.useFrameworks"] = "dynamic";
    return mod;
  });

export default withDynamicFrameworks;

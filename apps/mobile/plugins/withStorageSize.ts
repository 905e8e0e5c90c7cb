import { AndroidConfig, withGradleProperties, type ConfigPlugin } from "expo/config-plugins";

/** AsyncStorage holds 6 MB on Android by default, and a household can have 200,000 records. */
const STORAGE_SIZE_MB = 256;

const withStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      "AsyncStorage_db_size_in_MB",
      String(STORAGE_SIZE_MB),
    );
    return mod;
  });

export default withStorageSize;

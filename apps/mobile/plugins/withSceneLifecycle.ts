import { withAppDelegate, type ConfigPlugin } from "expo/config-plugins";

import { replaceOnce } from "./replaceOnce";
import { withAppSourceFile } from "./withAppSourceFile";

const LAUNCH_RETURN = "return super.application(application, didFinishLaunchingWithOptions: launchOptions)";

/** Lets the JavaScript runtime on iOS start without a scene, and outlive one. */
const withSceneLifecycle: ConfigPlugin = (config) => {
  config = withAppDelegate(config, (mod) => {
    const replacement = ["observeScenes()", "startReactHostIfSceneless()", LAUNCH_RETURN].join("\n    ");
    mod.modResults.contents = replaceOnce(mod.modResults.contents, LAUNCH_RETURN, replacement);
    return mod;
  });
  config = withAppSourceFile(config, "BackgroundLaunch.swift");
  return withAppSourceFile(config, "SceneObservers.swift");
};

export default withSceneLifecycle;

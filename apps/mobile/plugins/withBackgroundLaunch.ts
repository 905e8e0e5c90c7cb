import { withAppDelegate, type ConfigPlugin } from "expo/config-plugins";

import { replaceOnce } from "./replaceOnce";
import { withAppSourceFile } from "./withAppSourceFile";

const LAUNCH_RETURN = "return super.application(application, didFinishLaunchingWithOptions: launchOptions)";

/** Lets the background task run on iOS after the system has ended the app's process. */
const withBackgroundLaunch: ConfigPlugin = (config) => {
  config = withAppDelegate(config, (mod) => {
    const replacement = `startReactHostIfSceneless()\n    ${LAUNCH_RETURN}`;
    mod.modResults.contents = replaceOnce(mod.modResults.contents, LAUNCH_RETURN, replacement);
    return mod;
  });
  return withAppSourceFile(config, "BackgroundLaunch.swift");
};

export default withBackgroundLaunch;

import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from "expo/config-plugins";

import { withAppSourceFile } from "./withAppSourceFile";

/** The iOS half of the alarm module's setup. Gradle merges the Android half from the module's manifest. */
const withAlarms: ConfigPlugin = (config) => {
  config = withInfoPlist(config, (mod) => {
    mod.modResults.NSAlarmKitUsageDescription =
      "Mantel rings for the events that have an alarm, even in Silent mode and during a Focus.";
    return mod;
  });
  config = withEntitlementsPlist(config, (mod) => {
    mod.modResults["com.apple.developer.usernotifications.time-sensitive"] = true;
    return mod;
  });
  return withAppSourceFile(config, "SnoozeAlarmIntent.swift");
};

export default withAlarms;

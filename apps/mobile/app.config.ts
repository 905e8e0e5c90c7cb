import type { ExpoConfig } from "expo/config";

import packageJson from "./package.json";

const config: ExpoConfig = {
  name: "Mantel",
  slug: "mantel",
  scheme: "mantel",
  version: packageJson.version,
  platforms: ["android", "ios"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: "app.mantel.mobile" },
  android: { package: "app.mantel.mobile", allowBackup: false },
};

export default config;

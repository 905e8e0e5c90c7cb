const { existsSync } = require("node:fs");
const path = require("node:path");

const files = { android: "./google-services.json", ios: "./GoogleService-Info.plist" };

// Firebase's plugins and native packages fail the build unless both files exist.
const hasGoogleServices = Object.values(files).every((file) => existsSync(path.join(__dirname, "..", file)));

module.exports = { googleServicesFiles: hasGoogleServices ? files : undefined };

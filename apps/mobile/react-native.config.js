const { googleServicesFiles } = require("./plugins/googleServices");

const unlinked = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: googleServicesFiles
    ? {}
    : { "@react-native-firebase/app": unlinked, "@react-native-firebase/crashlytics": unlinked },
};

// Lets this file import TypeScript: the plugins and the theme.
import "tsx/cjs";

import { colors } from "@mantel/theme";
import type { ExpoConfig } from "expo/config";

import packageJson from "./package.json";
import { googleServicesFiles } from "./plugins/googleServices";

const CAMERA_PERMISSION = "Mantel uses the camera to scan barcodes and to photograph recipes and cards.";

const firebasePlugins: ExpoConfig["plugins"] = googleServicesFiles
  ? ["@react-native-firebase/app", "@react-native-firebase/crashlytics"]
  : [];

const config: ExpoConfig = {
  name: "Mantel",
  slug: "mantel",
  scheme: "mantel",
  version: packageJson.version,
  platforms: ["android", "ios"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: "app.mantel.mobile",
    config: { usesNonExemptEncryption: false },
    googleServicesFile: googleServicesFiles?.ios,
  },
  android: {
    package: "app.mantel.mobile",
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: colors.light.background,
    },
    blockedPermissions: [
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
      // It cannot be revoked, unlike SCHEDULE_EXACT_ALARM, and Google Play restricts it.
      "android.permission.USE_EXACT_ALARM",
      "android.permission.WRITE_SETTINGS",
    ],
    googleServicesFile: googleServicesFiles?.android,
  },
  extra: { hasGoogleServices: googleServicesFiles !== undefined },
  plugins: [
    "./plugins/withoutRemotePush.ts",
    "./plugins/withAlarms.ts",
    "./plugins/withSceneLifecycle.ts",
    "./plugins/withStorageSize.ts",
    "./plugins/withWidgets.ts",
    "@react-native-community/datetimepicker",
    [
      "expo-audio",
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    "expo-background-task",
    [
      "expo-build-properties",
      {
        ios: {
          // An app that is built with Xcode 27 aborts at launch without the scene life cycle.
          enableSceneSupport: true,
          // React Native Firebase gets its SDK from Swift Package Manager, which needs dynamic frameworks.
          useFrameworks: googleServicesFiles ? "dynamic" : undefined,
        },
      },
    ],
    [
      "expo-camera",
      { cameraPermission: CAMERA_PERMISSION, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      "expo-font",
      {
        // For the widgets and the lock-screen alarm, which Android draws without the app's loaded fonts.
        android: {
          fonts: [
            "./assets/fonts/AlegreyaLining_800ExtraBold.ttf",
            ...["400Regular", "600SemiBold", "700Bold"].map((weight) =>
              require.resolve(`@expo-google-fonts/nunito-sans/${weight}/NunitoSans_${weight}.ttf`),
            ),
          ],
        },
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: CAMERA_PERMISSION,
        photosPermission: "Mantel adds the photo that you choose to a recipe or a card.",
        microphonePermission: false,
      },
    ],
    "expo-localization",
    [
      "expo-notifications",
      {
        icon: "./assets/monochrome-icon.png",
        color: colors.light.primary,
        sounds: ["./modules/alarms/android/src/main/res/raw/mantel_alarm.wav"],
      },
    ],
    ["expo-secure-store", { configureAndroidBackup: false, faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 200,
        backgroundColor: colors.light.background,
        dark: { image: "./assets/splash-dark.png", backgroundColor: colors.dark.background },
      },
    ],
    ...firebasePlugins,
  ],
};

export default config;

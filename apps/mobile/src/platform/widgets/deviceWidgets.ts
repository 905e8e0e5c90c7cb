// Metro picks deviceWidgets.ios.ts on iOS, so that each platform bundles and links only its own widget library.
export { createAndroidWidgets as createDeviceWidgets } from "./android/androidWidgets";

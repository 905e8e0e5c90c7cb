export { createIosWidgets as createDeviceWidgets } from "./ios/iosWidgets";

import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "./src/app/App";
import { registerBackgroundHandlers } from "./src/app/registerBackgroundHandlers";
import { createDeviceServices } from "./src/platform/createDeviceServices";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl?.startsWith("https://")) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https:// address, but is "${apiUrl}"`);
}

const services = createDeviceServices(apiUrl);
registerBackgroundHandlers(services);
registerRootComponent(() => createElement(App, { services }));

// The development entry: fakes in a browser, and the real device services in a development build.
import { registerBackgroundHandlers } from "@mantel/mobile/src/app/registerBackgroundHandlers";
import { registerRootComponent } from "expo";
import { createElement } from "react";

import { DevApp } from "./DevApp";
import type { DevEnvironment } from "./environment";

/* eslint-disable @typescript-eslint/no-require-imports -- Each module throws when it loads on the other platform. */
const environment: DevEnvironment =
  process.env.EXPO_OS === "web"
    ? require("./createBrowserEnvironment").createBrowserEnvironment()
    : require("./createDeviceEnvironment").createDeviceEnvironment();

registerBackgroundHandlers(environment.services);
registerRootComponent(() => createElement(DevApp, { environment }));

// Evaluates the real widget layouts in Node, to the trees that each platform's native code receives.
import { execFileSync } from "node:child_process";
import { existsSync, mkdirSync, readFileSync, renameSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import vm from "node:vm";

import type { ColorScheme } from "@mantel/theme";

import type * as AndroidLayout from "../../apps/mobile/src/platform/widgets/android/renderAndroidWidget";

const ROOT = path.join(__dirname, "../..");
const APP_ROOT = path.join(ROOT, "apps/mobile");
const WIDGETS_ROOT = path.join(APP_ROOT, "src/platform/widgets");
const requireFromApp = createRequire(path.join(APP_ROOT, "package.json"));

export interface AndroidTree {
  type: "LinearLayoutWidget" | "TextWidget" | "SvgWidget";
  props: Record<string, unknown>;
  children: AndroidTree[];
}

export interface IosTree {
  type: string;
  props: Record<string, unknown> & {
    modifiers?: ({ $type: string } & Record<string, unknown>)[];
    children?: IosTree | IosTree[];
  };
}

/** Compiles one file as Metro does for `platform`, and runs it with `imports` replacing those packages. */
function loadModule<Exports>(file: string, platform: string, imports: Record<string, object> = {}): Exports {
  const { code } = requireFromApp("@babel/core").transformFileSync(file, {
    cwd: APP_ROOT,
    configFile: false,
    babelrc: false,
    presets: [requireFromApp.resolve("babel-preset-expo")],
    caller: { name: "metro", bundler: "metro", platform, isDev: false },
  });
  const requireFromFile = createRequire(file);
  const exports = {};
  new Function("require", "exports", code)((id: string) => imports[id] ?? requireFromFile(id), exports);
  return exports as Exports;
}

type AndroidInput = Parameters<typeof AndroidLayout.renderAndroidWidget>[0];

export function createAndroidEvaluator(): (input: AndroidInput, scheme: ColorScheme) => AndroidTree {
  const libraryRoot = path.dirname(requireFromApp.resolve("react-native-android-widget/package.json"));
  // The library's index needs React Native, which its views and its tree builder do not.
  const requireFromLibrary = createRequire(path.join(libraryRoot, "lib/commonjs/index.js"));
  const library = {
    ...requireFromLibrary("./widgets/FlexWidget"),
    ...requireFromLibrary("./widgets/TextWidget"),
    ...loadModule<object>(path.join(libraryRoot, "lib/commonjs/widgets/SvgWidget.js"), "android", {
      "react-native": {},
    }),
  };
  const { buildWidgetTree } = requireFromLibrary("./api/build-widget-tree");
  const { renderAndroidWidget } = loadModule<typeof AndroidLayout>(
    path.join(WIDGETS_ROOT, "android/renderAndroidWidget.tsx"),
    "android",
    { "react-native-android-widget": library },
  );
  return (input, scheme) => buildWidgetTree(renderAndroidWidget(input)[scheme]);
}

/** Returns the JavaScript runtime that expo-widgets puts in the widget extension, built once per version. */
function readIosRuntime(): string {
  const libraryRoot = path.dirname(requireFromApp.resolve("expo-widgets/package.json"));
  const versions = ["expo-widgets", "@expo/ui"].map((name) => requireFromApp(`${name}/package.json`).version);
  const bundlePath = path.join(ROOT, `.cache/ExpoWidgets-${versions.join("-")}.bundle`);
  if (!existsSync(bundlePath)) {
    const temporaryPath = `${bundlePath}.${process.pid}`;
    mkdirSync(path.dirname(bundlePath), { recursive: true });
    execFileSync(
      process.execPath,
      [path.join(libraryRoot, "scripts/build-bundle.mjs"), APP_ROOT, "--bundle-output", temporaryPath],
      { env: { ...process.env, NODE_ENV: "production", EXPO_NO_TELEMETRY: "1" } },
    );
    renameSync(temporaryPath, bundlePath);
  }
  return readFileSync(bundlePath, "utf8");
}

export interface IosEnvironment {
  colorScheme: ColorScheme;
  /** Absent before iOS 17. */
  widgetContentMargins?: object;
}

export function createIosEvaluator(): (props: object, environment: IosEnvironment) => IosTree {
  const { renderIosWidget } = loadModule<{ renderIosWidget: string }>(
    path.join(WIDGETS_ROOT, "ios/renderIosWidget.tsx"),
    "ios",
    { "@expo/ui/swift-ui": {}, "@expo/ui/swift-ui/modifiers": {} },
  );
  const context = vm.createContext({});
  vm.runInContext(readIosRuntime(), context);
  vm.runInContext(`globalThis.__expoWidgetLayout = (${renderIosWidget})`, context);
  return (props, environment) => {
    const call = `__expoWidgetRender(${JSON.stringify(props)}, ${JSON.stringify(environment)})`;
    return JSON.parse(vm.runInContext(`JSON.stringify(${call})`, context));
  };
}

import { AndroidConfig, withAndroidManifest, withPlugins, type ConfigPlugin } from "expo/config-plugins";
import type { Widget as AndroidWidget } from "react-native-android-widget";

import type { WidgetName } from "../src/platform/widgets/types";

import { withSnapshotTimeline } from "./withSnapshotTimeline";

const UPDATE_PERIOD_MS = 30 * 60_000;
const LIBRARY_IMAGE_PROVIDER = "com.reactnativeandroidwidget.RNWidgetImageProvider";

interface WidgetDeclaration {
  name: WidgetName;
  label: string;
  description: string;
  /** The default width on Android, in launcher cells. */
  cellWidth: number;
  iosFamilies: ("systemSmall" | "systemMedium")[];
}

const WIDGETS: WidgetDeclaration[] = [
  {
    name: "DateWidget",
    label: "Date",
    description: "Today’s date, one tap from the calendar.",
    cellWidth: 2,
    iosFamilies: ["systemSmall"],
  },
  {
    name: "EventsWidget",
    label: "Today",
    description: "What’s still to come today, and for whom.",
    cellWidth: 4,
    iosFamilies: ["systemMedium", "systemSmall"],
  },
  {
    name: "MealWidget",
    label: "Meal",
    description: "What’s planned for lunch and dinner.",
    cellWidth: 2,
    iosFamilies: ["systemSmall", "systemMedium"],
  },
];

function toAndroidWidget({ name, label, description, cellWidth }: WidgetDeclaration): AndroidWidget {
  return {
    name,
    label,
    description,
    // Before Android 12, a launcher derives the cell count from the minimum size.
    minWidth: `${70 * cellWidth - 30}dp`,
    minHeight: "110dp",
    targetCellWidth: cellWidth,
    targetCellHeight: 2,
    resizeMode: "horizontal|vertical",
    previewImage: `./assets/widgets/${name}.png`,
    updatePeriodMillis: UPDATE_PERIOD_MS,
  };
}

/** The alarm module declares WidgetImageProvider, which checks its caller, under the same authority. */
const withoutLibraryImageProvider: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const { provider = [] } = application as { provider?: { $: Record<string, string> }[] };
    const otherProviders = provider.filter(({ $ }) => $["android:name"] !== LIBRARY_IMAGE_PROVIDER);
    const removal = { $: { "android:name": LIBRARY_IMAGE_PROVIDER, "tools:node": "remove" } };
    Object.assign(application, { provider: [...otherProviders, removal] });
    return mod;
  });

/** Declares the same three widgets to both platforms. */
const withWidgets: ConfigPlugin = (config) => {
  const appId = config.ios?.bundleIdentifier;
  const iosWidgets = WIDGETS.map(({ name, label, description, iosFamilies }) => ({
    name,
    displayName: label,
    description,
    ios: { supportedFamilies: iosFamilies, contentMarginsDisabled: true },
  }));
  return withPlugins(config, [
    withoutLibraryImageProvider,
    ["react-native-android-widget", { widgets: WIDGETS.map(toAndroidWidget) }],
    withSnapshotTimeline,
    [
      "expo-widgets",
      { widgets: iosWidgets, bundleIdentifier: `${appId}.widgets`, groupIdentifier: `group.${appId}` },
    ],
  ]);
};

export default withWidgets;

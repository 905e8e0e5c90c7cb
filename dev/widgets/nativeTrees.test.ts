import { accentColors, colors } from "@mantel/theme";

import { WIDGET_NAMES } from "../../apps/mobile/src/platform/widgets/types";

import { IOS_SIZES, loadIosTimeline } from "./iosTimeline";
import { createAndroidEvaluator, createIosEvaluator } from "./nativeTrees";
import { createTime, SAMPLE_TIME, SAMPLE_SOURCES } from "./sampleSnapshots";

const listNodes = (node) => [node, ...[node.children ?? node.props.children ?? []].flat().flatMap(listNodes)];
const listTexts = (tree) => listNodes(tree).flatMap((node) => node.props.text ?? []);
const findModifier = (node, type) => node.props.modifiers.find(({ $type }) => $type === type);

const evaluateAndroid = createAndroidEvaluator();
const evaluateIos = createIosEvaluator();

function buildAndroidTree(name, { source = SAMPLE_SOURCES.planned, scheme = "light", ...overrides } = {}) {
  const size = { width: name === "EventsWidget" ? 346 : 163, height: 163 };
  return evaluateAndroid({ name, source, time: SAMPLE_TIME, size, fontScale: 1, ...overrides }, scheme);
}

function buildIosTree(
  name,
  { source = SAMPLE_SOURCES.planned, time = SAMPLE_TIME, scheme = "light", ...overrides } = {},
) {
  const [{ props }] = loadIosTimeline(
    name,
    source,
    time,
    IOS_SIZES[name === "EventsWidget" ? "medium" : "small"],
  );
  return evaluateIos(props, { colorScheme: scheme, widgetContentMargins: {}, ...overrides });
}

describe.each([
  ["Android", buildAndroidTree],
  ["iOS", buildIosTree],
])("%s", (_, buildTree) => {
  test("draws the date", () => {
    expect(listTexts(buildTree("DateWidget"))).toEqual(["Tuesday", "23", "March"]);
  });

  test("draws four events and counts the rest", () => {
    expect(listTexts(buildTree("EventsWidget")).join(" ")).toBe(
      "Today +1 more 15:00 Dentist Dani 17:30 Swimming Cleo 19:00 Choir Ben 20:30 Call the plumber Ana",
    );
  });

  test("draws the next meal", () => {
    expect(listTexts(buildTree("MealWidget"))).toEqual(["Dinner", "Pumpkin risotto"]);
  });

  test("draws the message of a damaged snapshot", () => {
    expect(listTexts(buildTree("EventsWidget", { source: "unreadable" }))).toContain("Open Mantel to update");
  });

  test("uses the dark colors in dark mode", () => {
    const json = JSON.stringify(buildTree("EventsWidget", { scheme: "dark" }));

    expect(json).toContain(accentColors.rose.dark.main);
    expect(json).not.toContain(colors.light.surface);
  });

  test.each(Object.keys(SAMPLE_SOURCES))("draws text in every widget for the %s state", (state) => {
    for (const name of WIDGET_NAMES) {
      expect(listTexts(buildTree(name, { source: SAMPLE_SOURCES[state] })).length).toBeGreaterThanOrEqual(2);
    }
  });
});

describe("Android", () => {
  test("makes the whole widget one labelled link", () => {
    expect(buildAndroidTree("MealWidget").props).toMatchObject({
      clickAction: "OPEN_URI",
      clickActionData: { uri: "mantel://meals" },
      accessibilityLabel: "Dinner: Pumpkin risotto",
    });
  });

  test("shows fewer rows at a large text size", () => {
    expect(listTexts(buildAndroidTree("EventsWidget", { fontScale: 2 }))).toContain("+2 more");
  });

  test("draws when the launcher reports no size", () => {
    const tree = buildAndroidTree("DateWidget", { size: { width: 0, height: 0 } });

    expect(listNodes(tree).flatMap((node) => node.props.fontSize ?? [])).toEqual([16, 27, 14]);
  });
});

describe("iOS", () => {
  test("makes the whole widget one labelled link", () => {
    const tree = buildIosTree("DateWidget");

    expect(findModifier(tree, "widgetURL").url).toBe("mantel://calendar");
    expect(findModifier(tree, "accessibilityLabel").label).toBe("Tuesday 23 March");
  });

  test("sets the container background that iOS 17 requires", () => {
    expect(findModifier(buildIosTree("DateWidget"), "containerBackground").container).toBe("widget");
  });

  test("paints a plain background on iOS 16", () => {
    const tree = buildIosTree("DateWidget", { widgetContentMargins: undefined });

    expect(findModifier(tree, "background").style.color).toBe(colors.light.surface);
  });

  test("draws the times of the new zone after a change of time zone", () => {
    const time = createTime("2027-03-23T14:20", { timeZone: "America/New_York" });

    expect(listTexts(buildIosTree("EventsWidget", { time })).slice(2, 4)).toEqual(["10:00", "Dentist"]);
  });

  test("asks for an update when WidgetKit passes no props", () => {
    const tree = evaluateIos({}, { colorScheme: "light" });

    expect(listTexts(tree)).toEqual(["Open Mantel to update"]);
  });
});

import { SAMPLE_SOURCES } from "../../../../../../dev/widgets/sampleSnapshots";
import { WIDGET_NAMES } from "../types";

import { createIosWidgets } from "./iosWidgets";
import { parseStoredProps } from "./storedProps";

const mockStoredProps = {};
jest.mock("expo-widgets", () => ({
  createWidget: (name) => ({ updateSnapshot: (props) => (mockStoredProps[name] = props) }),
}));
jest.mock("./renderIosWidget", () => ({}));

const readSources = () => WIDGET_NAMES.map((name) => parseStoredProps(mockStoredProps[name]));

test("stores the snapshot for every widget", async () => {
  await createIosWidgets().writeSnapshot(SAMPLE_SOURCES.planned);

  expect(readSources()).toEqual(Array(3).fill(SAMPLE_SOURCES.planned));
});

test("replaces every stored snapshot on sign-out", async () => {
  await createIosWidgets().writeSnapshot(SAMPLE_SOURCES.planned);

  await createIosWidgets().writeSnapshot(null);

  expect(readSources()).toEqual(Array(3).fill("signedOut"));
});

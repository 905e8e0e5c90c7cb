import { buildRecord, buildRecords } from "../../../test/records";

import { NoteDraft } from "./NoteDraft";

const note = buildRecord("list", { kind: "note", body: "" });

/** Types one character every 100 ms for 32 seconds, and returns the number of mutations. */
function countMutations({ isOffline }) {
  const entries = [];
  const records = buildRecords([note]);
  const engine = {
    store: { getState: () => ({ records, pendingEntries: isOffline ? entries : [] }) },
    mutate: (changes) => entries.push({ mutation: { changes } }),
  };
  const draft = new NoteDraft(engine, note.id, false);
  for (let length = 1; length <= 320; length++) {
    draft.setText("body", "a".repeat(length));
    jest.advanceTimersByTime(100);
  }
  return entries.length;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("saves every two seconds during typing", () => {
  expect(countMutations({ isOffline: false })).toBe(16);
});

test("saves less often while the last save is unsent", () => {
  expect(countMutations({ isOffline: true })).toBe(2);
});

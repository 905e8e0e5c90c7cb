import { parseDeepLink } from "./parseDeepLink";

test("reads the name, id and query of a link", () => {
  expect(parseDeepLink("mantel://events/abc?date=2027-03-23")).toEqual({
    name: "events",
    id: "abc",
    query: { date: "2027-03-23" },
  });
});

test("ignores a URL of another scheme", () => {
  expect(parseDeepLink("exp+mantel://expo-development-client/?url=x")).toBeUndefined();
});

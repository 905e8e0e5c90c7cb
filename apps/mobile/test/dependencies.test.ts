import packageLock from "../../../package-lock.json";

const TRACKER_PATTERN =
  /analytics|admob|mobile-ads|tracking|appsflyer|adjust|amplitude|mixpanel|posthog|segment\/|fbsdk|branch|insights|sentry|datadog/;

// Firebase's web SDK is an npm dependency of its React Native package. It has no native part, and
// `npm run check:native` shows that none of it reaches the bundles.
const UNLINKED_PATTERN = /^@firebase\//;

test("installs no advertising or analytics package for the app", () => {
  const names = Object.entries(packageLock.packages)
    .filter(([, details]) => !details.dev)
    .map(([path]) => path.split("node_modules/").at(-1));

  expect(names.filter((name) => TRACKER_PATTERN.test(name) && !UNLINKED_PATTERN.test(name))).toEqual([]);
});

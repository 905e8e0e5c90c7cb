import type { DeepLink } from "../common/navigation";

/** Returns undefined for a URL of another scheme, such as the development client's. */
export function parseDeepLink(url: string): DeepLink | undefined {
  const match = /^mantel:\/{2,3}([^/?#]*)\/?([^/?#]*)[^?#]*(?:\?([^#]*))?/.exec(url);
  if (!match) {
    return undefined;
  }
  const [, name = "", id = "", queryText = ""] = match;
  // Every value that the app puts in a link is URL-safe, so none needs decoding.
  return { name, id, query: Object.fromEntries(queryText.split("&").map((pair) => pair.split("=", 2))) };
}

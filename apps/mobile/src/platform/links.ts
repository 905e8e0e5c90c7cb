import * as Linking from "expo-linking";
import { Platform } from "react-native";

export interface Links {
  /** The URL that launched the app, if any. */
  getInitialUrl: () => Promise<string | null>;
  subscribe: (listener: (url: string) => void) => () => void;
  /** Rejects if the device has no maps app. */
  openMaps: (location: string) => Promise<void>;
  openSettings: () => Promise<void>;
}

export const links: Links = {
  async getInitialUrl() {
    // On iOS this resolves on the main queue, so a connecting scene has delivered its URL by then.
    const launchUrl = await Linking.getInitialURL();
    // An iOS runtime can be older than its scene, and `launchUrl` is then not the URL that opened the app.
    const url = Platform.OS === "ios" ? Linking.getLinkingURL() : launchUrl;
    Linking.clearInitialURL();
    return url;
  },
  subscribe(listener) {
    const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
    return () => subscription.remove();
  },
  async openMaps(location) {
    const baseUrl = Platform.OS === "ios" ? "maps:" : "geo:0,0";
    await Linking.openURL(`${baseUrl}?q=${encodeURIComponent(location)}`);
  },
  openSettings: Linking.openSettings,
};

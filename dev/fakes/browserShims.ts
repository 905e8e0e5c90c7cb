import { Dimensions, TextInput } from "react-native";

/** Adds what react-native-web lacks. Returns a function that sets the `fontScale` that layouts read. */
export function installBrowserShims(): (fontScale: number) => void {
  // The bottom sheet calls this when one of its inputs loses focus.
  TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField as never;

  let currentFontScale = 1;
  Dimensions.addEventListener("change", ({ window: size }) => (size.fontScale = currentFontScale));
  return (fontScale) => {
    currentFontScale = fontScale;
    window.visualViewport?.dispatchEvent(new Event("resize"));
  };
}

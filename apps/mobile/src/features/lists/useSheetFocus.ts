import { durations } from "@mantel/theme";
import { type RefObject, useEffect, useRef } from "react";
import type { TextInput } from "react-native";

/** Returns a ref whose input takes the focus once its sheet has risen. `autoFocus` would displace the moving sheet. */
export function useSheetFocus(isEnabled: boolean = true): RefObject<TextInput | null> {
  const inputRef = useRef<TextInput>(null);
  useEffect(() => {
    const timer = isEnabled ? setTimeout(() => inputRef.current?.focus(), durations.long) : undefined;
    return () => clearTimeout(timer);
  }, [isEnabled]);
  return inputRef;
}

import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";

import { type Foreground, useForeground } from "./theme";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: Foreground;
}

/** Decorative: the control or row that holds an icon carries the label. */
export function Icon({ name, size = 22, color = "textMuted" }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={useForeground(color)} aria-hidden />;
}

export const iconFont = Ionicons.font;

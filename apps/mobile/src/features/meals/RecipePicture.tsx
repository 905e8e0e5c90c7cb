import { radii, type Tone } from "@mantel/theme";
import { Icon, type IconName, useTheme } from "@mantel/ui";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Photo } from "../photos";

const MOTIFS: [pattern: RegExp, icon: IconName, tone: Tone][] = [
  [/fish|salmon|tuna|\bcod\b|prawn/i, "fish", "blue"],
  [/pizza/i, "pizza", "orange"],
  [/\beggs?\b|omelet|frittata|pancake/i, "egg", "ochre"],
  [/veg|salad|spinach|pesto/i, "leaf", "green"],
  [/burger|sandwich|wrap/i, "fast-food", "orange"],
  [/cake|dessert|ice cream|pudding/i, "ice-cream", "rose"],
  [/roast|grill|curry|chilli/i, "flame", "orange"],
];
const OTHER_TONES: Tone[] = ["teal", "plum", "ochre", "rose", "green"];
const ICON_SIZES = { thumbnail: 20, tile: 28, card: 44, hero: 72 };

function chooseMotif(name: string): [IconName, Tone] {
  const [, icon = "restaurant", tone = OTHER_TONES[name.length % OTHER_TONES.length]!] =
    MOTIFS.find(([pattern]) => pattern.test(name)) ?? [];
  return [icon, tone];
}

interface RecipePictureProps {
  name: string;
  photoId: string | null;
  size: keyof typeof ICON_SIZES;
}

/** A recipe's photo or, without one, a tinted tile that suits its name. */
export function RecipePicture({ name, photoId, size }: RecipePictureProps): ReactElement {
  const [icon, tone] = chooseMotif(name);
  const backgroundColor = useTheme().getTone(tone).tint;
  return (
    <View style={[styles.picture, styles[size], { backgroundColor }]}>
      <Photo photoId={photoId} fallback={<Icon name={icon} size={ICON_SIZES[size]} color={tone} />} />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: "center", justifyContent: "center", overflow: "hidden", pointerEvents: "none" },
  thumbnail: { width: 40, height: 40, borderRadius: radii.tile },
  tile: { height: 64, borderRadius: radii.field },
  card: { aspectRatio: 4 / 3, borderRadius: radii.field },
  hero: { aspectRatio: 3 / 2, borderRadius: radii.card },
});

import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

export interface Haptics {
  playLightImpact: () => void;
}

export const haptics: Haptics = {
  playLightImpact: () => void impactAsync(ImpactFeedbackStyle.Light),
};

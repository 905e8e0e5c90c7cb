import {
  type ColorPair,
  colors,
  type Colors,
  type ColorScheme,
  getToneColors,
  type Tone,
} from "@mantel/theme";
import { createContext, type ReactElement, type ReactNode, useContext } from "react";
import { StyleSheet } from "react-native";

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  getTone: (tone: Tone) => ColorPair;
}

function createTheme(scheme: ColorScheme): Theme {
  return { scheme, colors: colors[scheme], getTone: (tone) => getToneColors(tone, scheme) };
}

const themes = { light: createTheme("light"), dark: createTheme("dark") };
const ThemeContext = createContext(themes.light);

export function ThemeProvider({
  scheme,
  children,
}: {
  scheme: ColorScheme;
  children: ReactNode;
}): ReactElement {
  return <ThemeContext value={themes[scheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for a style sheet that is built once per color scheme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(buildStyles(colors.light)),
    dark: StyleSheet.create(buildStyles(colors.dark)),
  };
  return function useStyles() {
    return sheets[useTheme().scheme];
  };
}

/** A color role, a tone, or a color value from the theme package. */
export type Foreground = keyof Colors | Tone | { value: string };

export function useForeground(foreground: Foreground): string {
  const theme = useTheme();
  if (typeof foreground === "object") {
    return foreground.value;
  }
  return foreground in theme.colors
    ? theme.colors[foreground as keyof Colors]
    : theme.getTone(foreground as Tone).main;
}

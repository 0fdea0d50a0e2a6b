import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { vars } from "nativewind";
import { type ReactNode, useLayoutEffect } from "react";
import { View } from "react-native";
import { useLanguage } from "@/hooks/use-language";
import { useScheme } from "@/hooks/use-palette";
import { matchSurroundings } from "@/lib/device/surroundings";
import { usePreferences } from "@/lib/preferences";
import { type Palette, palettes } from "@/theme.config";

/** As "8 112 143", so that a class can add its own opacity. */
function variablesOf(palette: Palette): Record<string, string> {
  const channels = (hex: string): string =>
    [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(" ");
  return Object.fromEntries(Object.entries(palette).map(([name, hex]) => [`--color-${name}`, channels(hex)]));
}

const VARIABLES = { light: variablesOf(palettes.light), dark: variablesOf(palettes.dark) };

export function ThemeRoot({ children }: { children: ReactNode }): ReactNode {
  const theme = usePreferences((preferences) => preferences.theme);
  const scheme = useScheme();
  const language = useLanguage();
  useLayoutEffect(
    () => matchSurroundings({ theme, scheme, language, variables: VARIABLES[scheme] }),
    [theme, scheme, language],
  );

  const { background, foreground, border, primary } = palettes[scheme];
  const base = scheme === "dark" ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider
      value={{
        ...base,
        colors: { ...base.colors, background, card: background, text: foreground, border, primary },
      }}
    >
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <View className="flex-1 bg-background" style={vars(VARIABLES[scheme])}>
        {children}
      </View>
    </ThemeProvider>
  );
}

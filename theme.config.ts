/** Every colour of the app. Tailwind's classes and the `usePalette` hook both come from here. */
export const palettes = {
  light: {
    background: "#FFFFFF",
    surface: "#F4F7F8",
    foreground: "#11181C",
    muted: "#5B656C",
    border: "#E1E7EA",
    primary: "#08708F",
    "primary-soft": "#E1F1F6",
    "on-primary": "#FFFFFF",
    success: "#13753A",
    "success-soft": "#E3F5E9",
    warning: "#8F5400",
    "warning-soft": "#FDF1DA",
    error: "#C02626",
    "error-soft": "#FDE9E9",
    "on-hero": "#FFFFFF",
  },
  dark: {
    background: "#151718",
    surface: "#1E2225",
    foreground: "#ECEDEE",
    muted: "#9FA8AE",
    border: "#30373C",
    primary: "#56C2E6",
    "primary-soft": "#12323D",
    "on-primary": "#06222B",
    success: "#4ADE80",
    "success-soft": "#14301F",
    warning: "#FBBF24",
    "warning-soft": "#352A0E",
    error: "#F98585",
    "error-soft": "#3A1A1A",
    "on-hero": "#FFFFFF",
  },
};

export type Scheme = keyof typeof palettes;
export type Palette = typeof palettes.light;
export type ColorName = keyof Palette;

export const HERO_GRADIENT = ["#0B4358", "#0A7EA4"] as const;
export const CHART_COLORS = ["#0A7EA4", "#2F9E77", "#D98A1F", "#7A4FB5"] as const;

/** Grounds for a provider's initials. White text has a contrast of 4.5 on each. */
export const MONOGRAM_COLORS = [
  "#7A4FB5",
  "#1F6F5C",
  "#B4512A",
  "#0B6A8A",
  "#A23B62",
  "#4A5BB0",
  "#6B6218",
] as const;

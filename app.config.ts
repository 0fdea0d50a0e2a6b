import type { ExpoConfig } from "expo/config";

const APP_ID = "cz.opora.app";

export default {
  name: "Opora",
  slug: "opora",
  scheme: "opora",
  version: "1.0.0",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: "#0B5F7D",
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
    },
  },
  web: { output: "single", favicon: "./assets/favicon.png", themeColor: "#0B5F7D" },
  plugins: [
    ["expo-router", { sitemap: false }],
    "expo-font",
    "expo-mail-composer",
    ["expo-localization", { supportedLocales: ["cs", "en"] }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 120,
        backgroundColor: "#FFFFFF",
        dark: { backgroundColor: "#151718" },
      },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
} satisfies ExpoConfig;

import type { ExpoConfig } from "expo/config";

const APP_ID = "cz.opora.app";
const CAMERA_USAGE = {
  cs: "Fotoaparát potřebujeme, abyste mohli vyfotit svou smlouvu.",
  en: "We need the camera so that you can photograph your contract.",
};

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
    // WRITE_EXTERNAL_STORAGE stays, because expo-image-picker requires it for the camera below Android 10.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
    adaptiveIcon: {
      backgroundColor: "#0B5F7D",
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
    },
  },
  web: { output: "single", favicon: "./assets/favicon.png", themeColor: "#0B5F7D" },
  locales: {
    cs: { ios: { NSCameraUsageDescription: CAMERA_USAGE.cs } },
    en: { ios: { NSCameraUsageDescription: CAMERA_USAGE.en } },
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    "expo-font",
    "expo-mail-composer",
    [
      "expo-image-picker",
      { cameraPermission: CAMERA_USAGE.en, photosPermission: false, microphonePermission: false },
    ],
    "./plugins/without-push-entitlement",
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: "#08708F" }],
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

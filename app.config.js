const BACKGROUND_COLOR = "#121212";
const ACCENT_COLOR = "#6F9D48";
const APPLICATION_ID = "org.homespawn.app";

module.exports = {
  name: "Homespawn",
  slug: "homespawn",
  scheme: "homespawn",
  version: "1.0.0",
  platforms: ["ios", "android"],
  icon: "./assets/icon.png",
  userInterfaceStyle: "dark",
  backgroundColor: BACKGROUND_COLOR,
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: {
    package: APPLICATION_ID,
    // The query cache holds private messages. On iOS, AsyncStorage is excluded from backups by default.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      backgroundColor: BACKGROUND_COLOR,
    },
  },
  plugins: [
    // Without scene support, an SDK 57 app built with Xcode 27 crashes at launch.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    [
      "expo-image-picker",
      {
        photosPermission:
          "Homespawn adds the photos you choose to your posts, messages and profile.",
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      { image: "./assets/splash-icon.png", imageWidth: 96, backgroundColor: BACKGROUND_COLOR },
    ],
    // The text is English, and Android would mirror the layout under a right-to-left system language.
    ["expo-localization", { supportsRTL: false }],
    // Android draws only the icon's alpha channel, so the opaque launcher icon cannot serve.
    ["expo-notifications", { icon: "./assets/splash-icon.png", color: ACCENT_COLOR }],
    "expo-video",
    "expo-web-browser",
  ],
};

// These packages ship source that Node cannot run as it is.
const UNCOMPILED = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "nativewind",
  "victory",
];

module.exports = {
  testTimeout: 180_000,
  maxWorkers: 2,
  // Each test file loads the whole app, and a worker retains much of it.
  workerIdleMemoryLimit: "1GB",
  projects: ["ios", "android"].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/tests/native/**/*.test.ts?(x)"],
    testPathIgnorePatterns: platform === "ios" ? ["\\.android\\.test\\."] : [],
    setupFilesAfterEnv: ["<rootDir>/tests/native/setup.ts"],
    moduleNameMapper: { "\\.css$": "<rootDir>/tests/native/no-styles.js", "^@/(.*)$": "<rootDir>/$1" },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED.join("|")})`,
      "/node_modules/@react-native/babel-preset/",
    ],
  })),
};

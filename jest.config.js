// West of UTC, so that a date that is mistaken for an instant shifts and fails a test.
process.env.TZ = "America/Los_Angeles";

const UNTRANSPILED_PACKAGES = [
  "@expo",
  "@gorhom",
  "@react-native",
  "@react-navigation",
  "@reduxjs",
  "expo",
  "gifted-charts-core",
  "immer",
  "react-native",
  "react-redux",
  "standard-navigation",
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src", "<rootDir>/dev"],
    testMatch: ["**/*.test.js"],
    // The property tests reach no platform code, so one project runs them.
    testPathIgnorePatterns: platform === "ios" ? [] : ["\\.property\\.test\\.js$"],
    resolver: "react-native-worklets/jest/resolver",
    setupFilesAfterEnv: ["<rootDir>/dev/testing/setup.js"],
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`],
  };
}

module.exports = { projects: ["ios", "android"].map(createProject), testTimeout: 180_000 };

const { withAppBuildGradle } = require('expo/config-plugins');

// Gradle reads the key from the environment when it builds, so no password is written into the project.
const SIGNING = `
android {
    signingConfigs {
        release {
            storeFile System.getenv('ANDROID_KEYSTORE') ? file(System.getenv('ANDROID_KEYSTORE')) : null
            storePassword System.getenv('ANDROID_KEYSTORE_PASSWORD')
            keyAlias System.getenv('ANDROID_KEY_ALIAS')
            keyPassword System.getenv('ANDROID_KEY_PASSWORD') ?: System.getenv('ANDROID_KEYSTORE_PASSWORD')
        }
    }
    buildTypes.release.signingConfig = signingConfigs.release
}
`;

/** Expo's template signs a release with the debug key, which everyone has. With this, a release needs a key of its own. */
module.exports = (config) =>
  withAppBuildGradle(config, (gradle) => {
    if (!gradle.modResults.contents.includes(SIGNING)) gradle.modResults.contents += SIGNING;
    return gradle;
  });

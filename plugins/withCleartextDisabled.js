const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Explicit, so that no library can enable HTTP through manifest merging. Debug builds override it. */
module.exports = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:usesCleartextTraffic'] = 'false';
    return modConfig;
  });

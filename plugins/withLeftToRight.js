const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Mirrored for a right-to-left language, the halves would stand against the order of "5–3". */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:supportsRtl'] =
      'false';
    return mod;
  });

const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** A server on a club's Wi-Fi has no certificate, and Android refuses plain HTTP unless told. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:usesCleartextTraffic'] = 'true';
    return mod;
  });

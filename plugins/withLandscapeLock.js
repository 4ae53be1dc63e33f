const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const PROPERTY = 'android.window.PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY';

/** Without this property, Android 16 ignores an orientation lock on screens of 600 dp or more. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const others = (application.property ?? []).filter(({ $ }) => $['android:name'] !== PROPERTY);
    application.property = [
      ...others,
      { $: { 'android:name': PROPERTY, 'android:value': 'true' } },
    ];
    return mod;
  });

const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** A Bluetooth scanner that wakes counts as new arrow keys, for which Android would restart the screen. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults).$;
    const handled = new Set(activity['android:configChanges'].split('|')).add('navigation');
    activity['android:configChanges'] = [...handled].join('|');
    return mod;
  });

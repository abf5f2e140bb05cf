const { cp } = require('node:fs/promises');
const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RULES = 'network_security_config';

const withRulesFile = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const resources = await AndroidConfig.Paths.getResourceFolderAsync(mod.modRequest.projectRoot);
      await cp(require.resolve(`./${RULES}.xml`), join(resources, 'xml', `${RULES}.xml`));
      return mod;
    },
  ]);

/** Lets Android reach a shop's own server: over plain HTTP, or under the certificate authority that the shop installed. */
module.exports = (config) =>
  withAndroidManifest(withRulesFile(config), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$;
    application['android:networkSecurityConfig'] = `@xml/${RULES}`;
    return mod;
  });

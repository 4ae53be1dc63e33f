const { withFinalizedMod } = require('expo/config-plugins');
const { readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

function removeAppDependencies(mod) {
  const file = path.join(mod.modRequest.projectRoot, 'package.json');
  const manifest = JSON.parse(readFileSync(file, 'utf8'));
  for (const name of Object.keys(manifest.devDependencies)) delete manifest.dependencies[name];
  writeFileSync(file, `${JSON.stringify(manifest, null, 2)}\n`);
  return mod;
}

/** Prebuild adds Expo and React Native to `dependencies`, which the server's package would install. */
module.exports = (config) =>
  ['android', 'ios'].reduce(
    (result, platform) => withFinalizedMod(result, [platform, removeAppDependencies]),
    config,
  );

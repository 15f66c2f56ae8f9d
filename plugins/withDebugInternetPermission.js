const path = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];

/** `blockedPermissions` removes INTERNET from every build, but debug builds need it for Metro. */
module.exports = function withDebugInternetPermission(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app', 'src');
      for (const buildType of DEBUG_BUILD_TYPES) {
        await addInternetPermission(path.join(sourceDirectory, buildType, 'AndroidManifest.xml'));
      }
      return modConfig;
    },
  ]);
};

async function addInternetPermission(manifestPath) {
  const name = 'android.permission.INTERNET';
  const document = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const permissions = document.manifest['uses-permission'] ?? [];
  document.manifest['uses-permission'] = [
    ...permissions.filter((permission) => permission.$['android:name'] !== name),
    // "replace" overrides the main manifest's tools:node="remove".
    { $: { 'android:name': name, 'tools:node': 'replace' } },
  ];
  await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, document);
}

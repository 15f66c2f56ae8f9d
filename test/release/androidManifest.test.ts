import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { createTemporaryDirectory } from '../support/temporaryDirectory';
import { runExpo } from '../support/expoCli';

const projectDirectory = createTemporaryDirectory();

/** Returns each declared permission's manifest merge rule, by short name. */
async function readPermissionRules(buildType) {
  const manifestPath = path.join(
    projectDirectory,
    'android/app/src',
    buildType,
    'AndroidManifest.xml',
  );
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  return Object.fromEntries(
    manifest['uses-permission'].map(({ $: attributes }) => [
      attributes['android:name'].replace('android.permission.', ''),
      attributes['tools:node'] ?? 'merge',
    ]),
  );
}

// Prebuild modifies package.json, so it runs on a copy. It needs no Android SDK.
beforeAll(() => {
  for (const name of ['package.json', 'app.json', 'assets', 'plugins']) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runExpo(['prebuild', '--platform', 'android', '--no-install'], projectDirectory);
});

test('the release manifest keeps only the vibration permission', async () => {
  expect(await readPermissionRules('main')).toEqual({
    INTERNET: 'remove',
    READ_EXTERNAL_STORAGE: 'remove',
    WRITE_EXTERNAL_STORAGE: 'remove',
    SYSTEM_ALERT_WINDOW: 'remove',
    VIBRATE: 'merge',
  });
});

test.each(['debug', 'debugOptimized'])('the %s manifest restores INTERNET', async (buildType) => {
  expect(await readPermissionRules(buildType)).toMatchObject({ INTERNET: 'replace' });
});

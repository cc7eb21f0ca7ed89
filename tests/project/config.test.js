import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';

test('src holds exactly components, data and types', () => {
  expect(readdirSync('src').sort()).toEqual(['components', 'data', 'types']);
});

test('the generated native config has scenes on, backup off, and only the permissions in use', () => {
  const output = execFileSync(
    process.execPath,
    ['scripts/expo.mjs', 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      stdio: ['ignore', 'pipe', 'ignore'],
    },
  );
  const { android, ios } = JSON.parse(output.slice(output.indexOf('{')))._internal.modResults;
  const { application, 'uses-permission': permissions } = android.manifest.manifest;
  const kept = permissions.filter(({ $ }) => $['tools:node'] !== 'remove').map(({ $ }) => $['android:name']);

  expect(ios.infoPlist.UIApplicationSceneManifest).toBeDefined();
  expect(application[0].$['android:allowBackup']).toBe('false');
  expect(kept.sort()).toEqual(['android.permission.INTERNET', 'com.android.vending.BILLING']);
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
});

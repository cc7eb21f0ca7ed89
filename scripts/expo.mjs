// Runs the Expo CLI so that it needs no network, on any operating system.
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
// Expo Go on an iPhone must see who is signed in, and an offline CLI never loads its user.
const network = process.argv[2] === 'start' ? { EXPO_NO_DEPENDENCY_VALIDATION: '1' } : { EXPO_OFFLINE: '1' };
const env = { ...network, EXPO_NO_TELEMETRY: '1', EXPO_NO_NEW_ARCH_COMPAT_CHECK: '1', ...process.env };
process.exit(
  spawnSync(process.execPath, [cli, ...process.argv.slice(2)], { stdio: 'inherit', env }).status ?? 1,
);

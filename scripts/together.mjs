// Runs commands side by side, prints each one's output in one piece, and fails if any did. Usage: together.mjs command…
import { exec } from 'node:child_process';

for (const command of process.argv.slice(2))
  exec(command, { maxBuffer: Infinity }, (error, stdout, stderr) => {
    const outcome = `${error ? 'FAILED' : 'Passed'} after ${Math.round(process.uptime())} s: ${command}`;
    console.log(`${stdout}${stderr}\n${outcome}\n`);
    if (!error) return;
    process.exitCode = 1;
    // Again at the end, below whatever the others print.
    process.on('exit', () => console.error(outcome));
  });

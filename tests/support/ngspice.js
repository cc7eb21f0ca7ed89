import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findProgram } from '../../scripts/programs.mjs';

/** Runs a netlist unchanged, and gives its `.meas` results. One that failed is NaN. */
export function simulate(netlist) {
  const folder = mkdtempSync(join(tmpdir(), 'netlist-'));
  writeFileSync(join(folder, 'circuit.cir'), netlist);
  const { stdout, error } = spawnSync(findProgram('ngspice'), ['-b', 'circuit.cir'], {
    cwd: folder,
    encoding: 'utf8',
    timeout: 60_000,
  });
  rmSync(folder, { recursive: true });
  if (error) throw error;
  const measured = (name) => Number(new RegExp(`^${name}\\s*=\\s*(\\S+)`, 'm').exec(stdout)?.[1]);
  return { period: measured('period'), high: measured('high'), measured };
}

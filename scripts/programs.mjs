import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** The path in the variable named after the program, such as CHROMIUM, or else its place on PATH. */
export const findProgram = (name) =>
  process.env[name.toUpperCase()] ??
  process.env.PATH.split(delimiter)
    .map((folder) => join(folder, name))
    .find((path) => existsSync(path));

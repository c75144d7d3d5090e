import fs from 'node:fs';
import path from 'node:path';

import { engineSources, filesUnder, shellSources } from '../../scripts/kotlin/compiler';
import { fromRoot } from '../../scripts/paths';

export const moduleResources = fromRoot('modules/touch-lock/android/src/main/res');

export const read = (...parts) => fs.readFileSync(path.resolve(fromRoot(), ...parts), 'utf8');
export const readAll = (folder) =>
  filesUnder(folder)
    .map((file) => read(file))
    .join('\n');

export const shellFile = (name) => read(shellSources, `${name}.kt`);
export const shell = readAll(shellSources);
export const engine = readAll(engineSources);

/** The distinct first groups, sorted. It throws on none, so that two empty lists never agree. */
export function found(text, pattern) {
  const names = new Set([...text.matchAll(pattern)].map((match) => match[1]));
  if (names.size === 0) throw new Error(`Nothing matches ${pattern}`);
  return [...names].sort();
}

/** The strings of a union type. */
export const unionIn = (file, type) =>
  found(found(read(file), new RegExp(`type ${type} =([^;]+);`, 'g'))[0], /'(\w+)'/g);

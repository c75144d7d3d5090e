import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import which from 'which';

import { fromRoot } from '../paths';

const moduleSources = fromRoot('modules/touch-lock/android/src/main/java/expo/modules/touchlock');
export const engineSources = path.join(moduleSources, 'engine');
export const shellSources = path.join(moduleSources, 'shell');

const kotlinHome = fromRoot('node_modules/kotlin-compiler');
export const kotlinLibrary = (name: string) => path.join(kotlinHome, 'lib', name);

export function fail(message: string): never {
  console.error(message);
  process.exit(1);
}

export function java(args: string[]) {
  const home = process.env.JAVA_HOME;
  const program = which.sync(home ? path.join(home, 'bin', 'java') : 'java', { nothrow: true });
  if (!program) {
    fail(
      `Java was not found ${home ? `in JAVA_HOME (${home})` : 'on PATH'}. ` +
        'The lock engine is Kotlin, and its compiler needs a JDK, version 17 or 21.',
    );
  }
  const run = spawnSync(program, args, { encoding: 'utf8', maxBuffer: Infinity });
  return { ok: run.status === 0, output: run.stdout + run.stderr };
}

export function kotlinc(target: 'js.K2JSCompiler' | 'jvm.K2JVMCompiler', args: string[]) {
  // A compile is over before the JVM's optimising tier would pay for itself.
  const quickStart = ['-Xmx1g', '-XX:TieredStopAtLevel=1', '-XX:+UseParallelGC'];
  const compiler = [
    '-cp',
    kotlinLibrary('kotlin-compiler.jar'),
    `org.jetbrains.kotlin.cli.${target}`,
  ];
  return java([...quickStart, ...compiler, '-kotlin-home', kotlinHome, ...args]);
}

export function orFail({ ok, output }: ReturnType<typeof java>) {
  if (!ok) fail(output);
  return output;
}

export function filesUnder(folder: string) {
  return fs
    .readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .sort();
}

/** Runs `build` into an emptied `output`, unless it last ran on the same Kotlin and compiler. */
export function buildIfChanged(output: string, sourceFolders: string[], build: () => void) {
  const sources = sourceFolders.flatMap(filesUnder).filter((file) => file.endsWith('.kt'));
  const hash = createHash('sha256');
  for (const file of [path.join(kotlinHome, 'package.json'), ...sources]) {
    hash.update(fs.readFileSync(file));
  }
  const stamp = path.join(output, `${hash.digest('hex')}.built`);
  if (fs.existsSync(stamp)) return;
  fs.rmSync(output, { recursive: true, force: true });
  build();
  fs.writeFileSync(stamp, '');
}

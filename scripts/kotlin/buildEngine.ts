// Compiles the engine to JavaScript, for the pretend phone, the scenarios and the simulation.
import path from 'node:path';

import { fromRoot } from '../paths';
import { buildIfChanged, engineSources, kotlinc, kotlinLibrary, orFail } from './compiler';

const output = fromRoot('build/engine');
const sources = [engineSources, fromRoot('dev/engine')];

const compile = (args: string[]) =>
  orFail(
    kotlinc('js.K2JSCompiler', [
      ...['-libraries', kotlinLibrary('kotlin-stdlib-js.klib')],
      ...['-ir-output-dir', output, '-ir-output-name', 'engine'],
      ...args,
    ]),
  );

buildIfChanged(output, sources, () => {
  // Standard output belongs to the command that needed the engine.
  console.error(
    'Building the lock engine. This takes about half a minute, and only after a change.',
  );
  compile([
    ...sources,
    '-Werror',
    '-opt-in=kotlin.js.ExperimentalJsExport',
    '-Xir-produce-klib-file',
  ]);
  compile([
    `-Xinclude=${path.join(output, 'engine.klib')}`,
    ...['-Xir-produce-js', '-Xir-dce', '-Xgenerate-dts', '-module-kind', 'commonjs'],
  ]);
});

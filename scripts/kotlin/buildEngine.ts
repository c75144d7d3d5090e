// Compiles the engine to JavaScript, for the pretend phone, the scenarios and the simulation.
import path from 'node:path';

import { fromRoot } from '../paths';
import { buildIfChanged, engineSources, kotlinc, kotlinLibrary, orFail } from './compiler';

const output = fromRoot('build/engine');
// The linker empties its output folder, so its input has to lie elsewhere.
const library = fromRoot('build/engine-library');
const sources = [engineSources, fromRoot('dev/engine')];

const compile = (into: string, args: string[]) =>
  orFail(
    kotlinc('js.K2JSCompiler', [
      ...['-libraries', kotlinLibrary('kotlin-stdlib-js.klib')],
      ...['-ir-output-dir', into, '-ir-output-name', 'engine'],
      ...args,
    ]),
  );

buildIfChanged(output, sources, () => {
  // Standard output belongs to the command that needed the engine.
  console.error(
    'Building the lock engine, which takes about half a minute after each change to it.',
  );
  compile(library, [
    ...sources,
    '-opt-in=kotlin.js.ExperimentalJsExport',
    '-Xir-produce-klib-file',
  ]);
  compile(output, [
    `-Xinclude=${path.join(library, 'engine.klib')}`,
    ...['-Xir-produce-js', '-Xir-dce', '-Xgenerate-dts', '-module-kind', 'commonjs'],
  ]);
});

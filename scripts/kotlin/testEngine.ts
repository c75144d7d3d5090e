// Runs the engine on the JVM, as a phone does. A bad cast, a division by zero or an index out of
// range throws there, and passes unnoticed in the JavaScript build.
import path from 'node:path';

import { fromRoot } from '../paths';
import { buildIfChanged, engineSources, java, kotlinc, kotlinLibrary, orFail } from './compiler';

const output = fromRoot('build/engine-jvm');
const sources = [engineSources, fromRoot('test/engine/jvm')];
const libraries = ['kotlin-stdlib.jar', 'kotlin-test.jar'].map(kotlinLibrary);

buildIfChanged(output, sources, () => {
  console.error('Building the lock engine and its tests for the JVM.');
  const options = ['-Werror', '-cp', libraries.join(path.delimiter), '-d', output];
  orFail(kotlinc('jvm.K2JVMCompiler', [...sources, ...options]));
});

const classPath = [output, ...libraries].join(path.delimiter);
process.stdout.write(orFail(java(['-cp', classPath, 'expo.modules.touchlock.engine.MainKt'])));

// Compiles the Android shell with the engine but without Android, and reports the errors that a
// missing class cannot explain. It finds mistakes in our own code, and none in calls to Android.
import fs from 'node:fs';
import path from 'node:path';

import { fromRoot } from '../paths';
import { engineSources, fail, filesUnder, kotlinc, shellSources } from './compiler';

interface Diagnostic {
  file: string;
  line: number;
  column: number;
  kind: string;
  message: string;
}

const certainKinds = new Set([
  'ABSTRACT_CLASS_MEMBER_NOT_IMPLEMENTED',
  'ABSTRACT_MEMBER_NOT_IMPLEMENTED',
  'ARGUMENT_TYPE_MISMATCH',
  'ASSIGNMENT_TYPE_MISMATCH',
  'EXPOSED_FUNCTION_RETURN_TYPE',
  'EXPOSED_PARAMETER_TYPE',
  'EXPOSED_PROPERTY_TYPE',
  'INVISIBLE_REFERENCE',
  'NAMED_PARAMETER_NOT_FOUND',
  'NO_ELSE_IN_WHEN',
  'NO_VALUE_FOR_PARAMETER',
  'REDECLARATION',
  'RETURN_TYPE_MISMATCH',
  'RETURN_TYPE_MISMATCH_ON_OVERRIDE',
  'SYNTAX',
  'TOO_MANY_ARGUMENTS',
  'UNSAFE_CALL',
  'VAL_REASSIGNMENT',
]);

const read = (file: string) => fs.readFileSync(file, 'utf8');
const captured = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].flatMap(([, name]) => name ?? []);

const shellFiles = filesUnder(shellSources);
const ownTypes = new Set(
  [...filesUnder(engineSources), ...shellFiles].flatMap((file) =>
    captured(read(file), /\b(?:class|interface|object) ([A-Z]\w*)/g),
  ),
);

const expoSources = fromRoot(
  'node_modules/expo-modules-core/android/src/main/java/expo/modules/kotlin',
);
/** Name, AsyncFunction and the like, which look like classes and need no import. */
const expoDefinitionWords = [
  'modules/ModuleDefinitionBuilder.kt',
  'objects/ObjectDefinitionBuilder.kt',
].flatMap((file) => captured(read(path.join(expoSources, file)), /fun (?:<.*> )?([A-Z]\w*)\(/g));

function diagnosticsIn(output: string): Diagnostic[] {
  return [...output.matchAll(/^(.+\.kt):(\d+):(\d+): error: \[(\w+)\] (.*)$/gm)].map(
    ([, file = '', line, column, kind = '', message = '']) => ({
      file: path.resolve(file),
      line: Number(line),
      column: Number(column),
      kind,
      message,
    }),
  );
}

/** True for a member or an import of ours that does not exist, and for a class with no import. */
function isOursToResolve({ file, line, column }: Diagnostic) {
  const source = read(file);
  const text = source.split('\n')[line - 1] ?? '';
  if (text.startsWith('import ')) return text.includes('.touchlock.engine.');

  const before = text.slice(0, column - 1);
  if (!/(\.|::)$/.test(before)) {
    const [type] = captured(text.slice(column - 1), /^([A-Z][a-z]\w*)/g);
    if (!type || expoDefinitionWords.includes(type)) return false;
    return !new RegExp(`^import .*\\.${type}$`, 'm').test(source);
  }
  const [receiver] = captured(before, /(\w+)(?:\??\.|::)$/g);
  if (!receiver) return false;
  const declaredAs = captured(source, new RegExp(`\\b${receiver}: (\\w+)`, 'g'));
  const isForeign = (type: string) => new RegExp(`^import android.*\\.${type}$`, 'm').test(source);
  return [receiver, ...declaredAs].some((type) => ownTypes.has(type) && !isForeign(type));
}

const isMistake = (diagnostic: Diagnostic) =>
  diagnostic.kind === 'UNRESOLVED_REFERENCE'
    ? isOursToResolve(diagnostic)
    : certainKinds.has(diagnostic.kind) && !/\?\?\?|ERROR CLASS|\(of fun /.test(diagnostic.message);

const { output } = kotlinc('jvm.K2JVMCompiler', [
  ...[engineSources, shellSources, '-d', fromRoot('build/shell-check')],
  '-Xrender-internal-diagnostic-names',
]);
const diagnostics = diagnosticsIn(output);
// Android's classes are always missing, so no errors at all means that nothing was compiled.
if (diagnostics.length === 0) fail(`The Kotlin compiler did not read the shell.\n${output}`);

const mistakes = diagnostics
  .filter(isMistake)
  .map(
    ({ file, line, column, message }) => `${path.relative('.', file)}:${line}:${column} ${message}`,
  );
if (mistakes.length > 0) fail(mistakes.join('\n'));
console.log(
  `The shell's ${shellFiles.length} files agree with the engine. Calls to Android are not checked.`,
);

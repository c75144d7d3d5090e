import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import ts from 'typescript';
import * as v from 'valibot';

import { fromRoot, projectRoot } from './paths';

export const MAX_BUNDLE_BYTES = 5_500_000;

const DEVELOPMENT_SOURCE = /^\/(dev|test|bench|scripts|build)\//;
const CHART_PACKAGE = /^(echarts|zrender|@wuba\/react-native-echarts)(\/|$)/;

/** The entry point, and the initial routes, which the navigator loads through an inline require. */
const STARTUP_MODULES = [
  'index.ts',
  'src/features/home/HomeScreen.tsx',
  'src/features/onboarding/OnboardingScreen.tsx',
];

export interface AndroidBundleReport {
  /** Size of the Hermes bytecode. */
  byteCount: number;
  /** Bundled files from directories that must not ship. */
  developmentSources: string[];
  evaluatesChartAtStartup: boolean;
}

/** Returns the bundle's path. Expo logs to stderr, so stdout stays free for the caller's report. */
function exportBundle() {
  const outputDirectory = fromRoot('build/android-bundle');
  const options = ['--platform', 'android', '--source-maps', '--output-dir', outputDirectory];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...options], {
    cwd: projectRoot,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', process.stderr, process.stderr],
  });

  const bundleDirectory = path.join(outputDirectory, '_expo/static/js/android');
  const fileName = fs.readdirSync(bundleDirectory).find((name) => name.endsWith('.hbc'));
  if (!fileName) throw new Error(`No .hbc file in ${bundleDirectory}`);
  return path.join(bundleDirectory, fileName);
}

function readSourcePaths(sourceMapPath: string) {
  const { sources } = v.parse(
    v.object({ sources: v.array(v.string()) }),
    JSON.parse(fs.readFileSync(sourceMapPath, 'utf8')),
  );
  if (!sources.includes('/index.ts')) {
    throw new Error(`Expected "sources" in ${sourceMapPath} to be relative to the project root`);
  }
  return sources;
}

/** Specifiers of the imports and re-exports that remain after types are erased. */
function readStaticImports(filePath: string) {
  const { outputText } = ts.transpileModule(fs.readFileSync(filePath, 'utf8'), {
    fileName: filePath,
    compilerOptions: { module: ts.ModuleKind.ESNext, jsx: ts.JsxEmit.ReactJSX },
  });
  return ts
    .createSourceFile('output.js', outputText, ts.ScriptTarget.Latest)
    .statements.filter((node) => ts.isImportDeclaration(node) || ts.isExportDeclaration(node))
    .flatMap(({ moduleSpecifier }) => moduleSpecifier ?? [])
    .filter(ts.isStringLiteral)
    .map(({ text }) => text);
}

/** Undefined for an asset or a JSON file, neither of which has imports. */
function resolveImport(specifier: string, importerPath: string) {
  const options = { moduleResolution: ts.ModuleResolutionKind.Bundler, resolveJsonModule: false };
  return ts.resolveModuleName(specifier, importerPath, options, ts.sys).resolvedModule
    ?.resolvedFileName;
}

/** Metro evaluates a static import with its importer, and an inline require only when it is called. */
function listStartupPackages() {
  const filePaths = new Set(STARTUP_MODULES.map((module) => fromRoot(module)));
  const packages = new Set<string>();
  // Set iteration also visits the entries that the loop adds.
  for (const filePath of filePaths) {
    for (const specifier of readStaticImports(filePath)) {
      if (specifier.startsWith('.')) {
        const importedPath = resolveImport(specifier, filePath);
        if (importedPath) filePaths.add(importedPath);
      } else {
        packages.add(specifier);
      }
    }
  }
  return [...packages];
}

/** Exports the release bundle for Android to build/android-bundle and inspects it. */
export function measureAndroidBundle(): AndroidBundleReport {
  const bundlePath = exportBundle();
  const sourcePaths = readSourcePaths(`${bundlePath}.map`);
  return {
    byteCount: fs.statSync(bundlePath).size,
    developmentSources: sourcePaths.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    evaluatesChartAtStartup: listStartupPackages().some((name) => CHART_PACKAGE.test(name)),
  };
}

import { AndroidConfig, XML } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { fromRoot } from '../../scripts/paths';

/** A copy of the app in a temporary folder, so that prebuild never touches a developer's android/. */
export function createAndroidProject() {
  const root = fs.mkdtempSync(path.join(os.tmpdir(), 'touch-lock-prebuild-'));
  for (const name of ['app.json', 'package.json', 'assets', 'modules', 'plugins']) {
    fs.cpSync(fromRoot(name), path.join(root, name), { recursive: true });
  }
  fs.symlinkSync(fromRoot('node_modules'), path.join(root, 'node_modules'), 'junction');

  const run = (command, ...args) =>
    execFileSync(process.execPath, [require.resolve(`expo/bin/${command}`), ...args], {
      cwd: root,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
      stdio: 'pipe',
    });
  const at = (...parts) => path.join(root, 'android', ...parts);

  return {
    at,
    prebuild: () => run('cli', 'prebuild', '--platform', 'android', '--no-install', '--no-clean'),
    linkedModules: () => run('autolinking', 'resolve', '--platform', 'android', '--json'),
    async manifest(sourceSet) {
      const file = at('app/src', sourceSet, 'AndroidManifest.xml');
      return (await AndroidConfig.Manifest.readAndroidManifestAsync(file)).manifest;
    },
    remove: () => fs.rmSync(root, { recursive: true, force: true }),
  };
}

const nameOf = (element) => element.$['android:name'];
const isRemoval = (element) => element.$['tools:node'] === 'remove';

export const kept = (elements = []) =>
  elements
    .filter((element) => !isRemoval(element))
    .map(nameOf)
    .sort();
export const removed = (elements = []) => elements.filter(isRemoval).map(nameOf).sort();

export const componentsOf = ({ application }) =>
  ['activity', 'activity-alias', 'service', 'receiver', 'provider'].flatMap(
    (kind) => application?.[0][kind] ?? [],
  );

/** Those of the npm packages, which Gradle merges into the app's. Maven's cannot be read from here. */
export function libraryManifests() {
  const { packages } = JSON.parse(fs.readFileSync(fromRoot('package-lock.json'), 'utf8'));
  const files = Object.keys(packages)
    .map((folder) => fromRoot(folder, 'android/src/main/AndroidManifest.xml'))
    .filter((file) => fs.existsSync(file));
  return Promise.all(files.map(async (file) => (await XML.readXMLAsync({ path: file })).manifest));
}

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';
import fs from 'node:fs/promises';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

type Manifest = AndroidConfig.Manifest.AndroidManifest;
type Named = { $: { 'android:name': string } };

const componentKinds = ['activity', 'service', 'receiver', 'provider'] as const;
type Application = { $?: object } & Partial<Record<(typeof componentKinds)[number], Named[]>>;

const partAt = (projectRoot: string, name: string) =>
  path.join(projectRoot, 'plugins/manifest', name);

/** With --no-clean, prebuild runs over its own output, so an element replaces its namesake. */
function replacingByName<Element extends Named>(present: Element[] = [], added: Element[] = []) {
  const names = new Set(added.map(({ $ }) => $['android:name']));
  return [...present.filter(({ $ }) => !names.has($['android:name'])), ...added];
}

function distinct<Element>(elements: Element[]) {
  return elements.filter(
    (element, at) => elements.findIndex((other) => isDeepStrictEqual(other, element)) === at,
  );
}

function merge(whole: Manifest, part: Partial<Manifest['manifest']>) {
  const { manifest } = whole;
  manifest['uses-permission'] = replacingByName(
    manifest['uses-permission'],
    part['uses-permission'],
  );

  const queries = [...manifest.queries, ...(part.queries ?? [])];
  manifest.queries = [
    {
      intent: distinct(queries.flatMap((query) => query.intent ?? [])),
      package: distinct(queries.flatMap((query) => query.package ?? [])),
      provider: distinct(queries.flatMap((query) => query.provider ?? [])),
    },
  ];

  const application: Application = AndroidConfig.Manifest.getMainApplicationOrThrow(whole);
  const added: Application = part.application?.[0] ?? {};
  application.$ = { ...application.$, ...added.$ };
  for (const kind of componentKinds) {
    application[kind] = replacingByName(application[kind], added[kind]);
  }
}

const withMainManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, async (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    for (const name of ['lock.xml', 'privacy.xml']) {
      const file = partAt(mod.modRequest.projectRoot, name);
      merge(mod.modResults, (await AndroidConfig.Manifest.readAndroidManifestAsync(file)).manifest);
    }
    return mod;
  });

const withReleaseManifest: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      const target = path.join(platformProjectRoot, 'app/src/release/AndroidManifest.xml');
      await fs.cp(partAt(projectRoot, 'release.xml'), target);
      return mod;
    },
  ]);

/** Declares the lock's services and permissions, and the privacy rules, from plugins/manifest. */
const withTouchLock: ConfigPlugin = (config) => withReleaseManifest(withMainManifest(config));

export default withTouchLock;

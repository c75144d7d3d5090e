import { XML } from 'expo/config-plugins';
import fs from 'node:fs';
import path from 'node:path';

import { locales } from '../../lingui.config';
import { filesUnder } from '../../scripts/kotlin/compiler';
import { fromRoot } from '../../scripts/paths';
import {
  componentsOf,
  createAndroidProject,
  kept,
  libraryManifests,
  removed,
} from './androidProject';
import { engine, found, moduleResources, read, readAll, shell, unionIn } from './sources';

const shellPackage = 'expo.modules.touchlock.shell';
const internet = 'android.permission.INTERNET';

let project, main, release, libraries;
const mainText = () => read(project.at('app/src/main/AndroidManifest.xml'));
const resourceXml = (reference) =>
  XML.readXMLAsync({ path: path.join(moduleResources, `${reference.slice(1)}.xml`) });

beforeAll(async () => {
  project = createAndroidProject();
  project.prebuild();
  main = await project.manifest('main');
  release = await project.manifest('release');
  libraries = await libraryManifests();
});

afterAll(() => project.remove());

describe('privacy', () => {
  test('a release has these permissions and no others', () => {
    const listPermissions = (manifest) =>
      ['uses-permission', 'uses-permission-sdk-23'].flatMap((tag) => manifest[tag] ?? []);
    const declared = kept([release, main, ...libraries].flatMap(listPermissions));
    // A removal applies only to manifests of lower priority, so a library cannot remove ours.
    const removals = removed([release, main].flatMap(listPermissions));
    const merged = declared.filter((name) => !removals.includes(name));
    expect([...new Set(merged)]).toEqual([
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_SPECIAL_USE',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.QUERY_ADVANCED_PROTECTION_MODE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.WAKE_LOCK',
      'com.android.vending.BILLING',
    ]);
  });

  test('only a release loses the network, since a development build needs Metro', () => {
    expect(removed(release['uses-permission'])).toContain(internet);
    expect(kept(main['uses-permission'])).toContain(internet);
  });

  test("the push, referrer and badge permissions of Maven's libraries are taken away", () => {
    expect(removed(main['uses-permission'])).toEqual(
      expect.arrayContaining([
        'com.google.android.c2dm.permission.RECEIVE',
        'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
        'android.permission.READ_APP_BADGE',
        'com.sec.android.provider.badge.permission.WRITE',
      ]),
    );
  });

  test('nothing is backed up or transferred to another phone', async () => {
    const application = main.application[0].$;
    expect(application).toMatchObject({
      'android:allowBackup': 'false',
      'android:fullBackupContent': 'false',
    });
    const rules = (await resourceXml(application['android:dataExtractionRules']))[
      'data-extraction-rules'
    ];
    for (const way of ['cloud-backup', 'device-transfer']) {
      expect(rules[way]).toEqual([
        {
          exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
            $: { domain, path: '.' },
          })),
        },
      ]);
    }
  });

  test('the accessibility service starts deaf, and its one power is to filter keys', async () => {
    const service = componentsOf(main).find(
      ({ $ }) => $['android:name'] === `${shellPackage}.LockService`,
    );
    expect(service.$['android:permission']).toBe('android.permission.BIND_ACCESSIBILITY_SERVICE');
    const { $ } = (await resourceXml(service['meta-data'][0].$['android:resource']))[
      'accessibility-service'
    ];
    expect(Object.keys($).filter((name) => $[name] === 'true')).toEqual([
      'android:canRequestFilterKeyEvents',
    ]);
    expect($).not.toHaveProperty('android:accessibilityEventTypes');
    expect($).not.toHaveProperty('android:accessibilityFlags');
  });

  test('Firebase never starts', () => {
    expect(removed(componentsOf(main))).toEqual(
      expect.arrayContaining([
        'com.google.firebase.provider.FirebaseInitProvider',
        'com.google.firebase.iid.FirebaseInstanceIdReceiver',
        'expo.modules.notifications.service.ExpoFirebaseMessagingService',
      ]),
    );
    expect(read(project.at('app/build.gradle'))).not.toContain('google-services');
  });

  test('every library component with a Firebase intent filter is removed', () => {
    const relativeNames = kept(
      libraries
        .flatMap(componentsOf)
        .filter((component) => JSON.stringify(component).includes('com.google.firebase')),
    );
    expect(relativeNames).not.toEqual([]);
    for (const name of relativeNames) {
      expect(removed(componentsOf(main))).toContainEqual(expect.stringContaining(name));
    }
  });

  test('the app ignores the URL that another app can pass to its exported activity', () => {
    const source = readAll(fromRoot('src')) + readAll(fromRoot('phone'));
    expect(source.match(/getInitialURL|addEventListener\('url'|\blinking=/g)).toBeNull();
  });

  test('other apps can open ours and, with a permission, read stickers; only the system reaches the tile', () => {
    const exported = [release, main, ...libraries]
      .flatMap(componentsOf)
      .filter(({ $ }) => $['tools:node'] !== 'remove' && $['android:exported'] !== 'false')
      .map(({ $ }) => [
        $['android:name'],
        $['android:permission'] ?? $['android:readPermission'] ?? null,
      ]);
    expect(Object.fromEntries(exported)).toEqual({
      '.MainActivity': null,
      [`${shellPackage}.GhostTile`]: 'android.permission.BIND_QUICK_SETTINGS_TILE',
      [`${shellPackage}.StickerProvider`]: 'com.whatsapp.sticker.READ',
    });
  });
});

describe('the generated project', () => {
  test('declares exactly the components that the shell has', () => {
    const classes = found(shell, /^class (\w+) : \w*(?:Service|Activity|Provider|Receiver)\(\)/gm);
    expect(kept(componentsOf(main)).filter((name) => name.startsWith(shellPackage))).toEqual(
      classes.map((name) => `${shellPackage}.${name}`),
    );
  });

  test('agrees with the shell on the sticker authority and the chat apps', () => {
    expect(mainText()).toContain(
      `authorities="\${applicationId}${found(shell, /packageName\}(\.\w+)"/g)[0]}"`,
    );
    expect(kept(main.queries.flatMap((query) => query.package ?? []))).toEqual(
      found(found(shell, /CHAT_APPS = (.*)/g)[0], /"([\w.]+)"/g),
    );
  });

  test('holds every resource that Kotlin and XML name, and no other', () => {
    const xml = readAll(moduleResources);
    const files = [moduleResources, project.at('touch-lock-art/res')]
      .flatMap(filesUnder)
      .map((file) => `${path.basename(path.dirname(file)).split('-')[0]}/${path.parse(file).name}`)
      .filter((name) => !name.startsWith('values/'));
    const values = found(xml, /<((?:string|color|style) name="\w+)/g).map((tag) =>
      tag.replace(' name="', '/'),
    );
    const named = [
      ...found(shell, /(?<![\w.])R\.(\w+\.\w+)/g).map((name) => name.replace('.', '/')),
      ...found(xml + mainText(), /"@(\w+\/touch_lock\w*)"/g),
    ];
    expect(new Set(named)).toEqual(new Set([...files, ...values, ...found(xml, /@\+(id\/\w+)/g)]));
  });

  test('holds every animation, picture, font and sticker that the engine and shell open', () => {
    const art = project.at('touch-lock-art/assets', found(shell, /ART_FOLDER = "(.*)"/g)[0]);
    const pack = JSON.parse(read(art, 'stickers/pack.json'));
    const needed = [
      ...found(engine, /"(ghost-[a-z]+|sparkle)"/g).map((name) => `animations/${name}.json`),
      ...unionIn('src/ports/plan.ts', 'NextActivity').map((name) => `pictures/next-${name}.png`),
      ...found(shell, /"\$ART_FOLDER\/([^$"]+)"/g),
      ...[pack.trayImage, ...pack.stickers.map(({ file }) => file)].map(
        (file) => `stickers/${file}`,
      ),
    ];
    expect(needed.filter((file) => !fs.existsSync(path.join(art, file)))).toEqual([]);
    expect(Object.keys({ ...pack, ...pack.stickers[0] })).toEqual(
      expect.arrayContaining(found(shell, /\.get(?:String|JSONArray)\("(\w+)"\)/g)),
    );
  });

  test("has the art where the module's build looks for it", () => {
    const folders = found(
      read('modules/touch-lock/android/build.gradle'),
      /rootProject\.file\('(.*)'\)/g,
    );
    expect(folders.filter((folder) => !fs.existsSync(project.at(folder)))).toEqual([]);
  });

  test("asks for Android 9, and declares the app's languages", () => {
    expect(read(project.at('gradle.properties'))).toContain('android.minSdkVersion=28');
    const declared = read(project.at('app/src/main/res/xml/locales_config.xml'));
    expect(found(declared, /android:name="(\w+)"/g)).toEqual([...locales].sort());
  });

  test('gives Gradle enough metaspace for release lint', () => {
    expect(
      found(
        read(project.at('gradle.properties')),
        /^org\.gradle\.jvmargs=.*MaxMetaspaceSize=(\w+)/gm,
      ),
    ).toEqual(['1024m']);
  });

  test('links the module', () => {
    expect(project.linkedModules()).toContain(`${shellPackage}.TouchLockModule`);
  });

  test('gains nothing twice when prebuild runs over it again', () => {
    const lines = () => mainText().split('\n').sort();
    const first = lines();
    project.prebuild();
    expect(lines()).toEqual(first);
  });
});

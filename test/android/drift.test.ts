import fs from 'node:fs';

import { locales, sourceLocale } from '../../lingui.config';
import { presetIds } from '../../src/rules/moments';
import { engine, found, moduleResources, read, shell, shellFile, unionIn } from './sources';

const binding = read('modules/touch-lock/index.ts');

describe.each(['TouchLockModule', 'PhoneModule'])('%s', (name) => {
  const kotlin = shellFile(name);
  const [declaration] = found(binding, new RegExp(`class ${name} .*\\{\\n([^]*?)\\n\\}`, 'g'));

  test('has the name that JavaScript asks for', () => {
    const asked = found(binding, new RegExp(`requireNativeModule<${name}>\\('(\\w+)'`, 'g'));
    expect(found(kotlin, /\bName\("(\w+)"\)/g)).toEqual(asked);
  });

  test('has the same methods and parameter types in Kotlin and TypeScript', () => {
    const asTypeScript = { String: ['string'], 'List<String>': ['string[]'], Promise: [] };
    const typesIn = (parameters = '') =>
      [...parameters.matchAll(/: ([^,]+)/g)].map(([, type]) => type);
    const defined = [...kotlin.matchAll(/AsyncFunction\("(\w+)"\) \{(?: (\w+: .*?) ->)?/g)].map(
      ([, method, parameters]) => [
        method,
        typesIn(parameters).flatMap((type) => asTypeScript[type]),
      ],
    );
    const declared = [...declaration.matchAll(/^ {2}(\w+)\((.*?)\):/gm)].map(
      ([, method, parameters]) => [method, typesIn(parameters.replace('SettingsPage', 'string'))],
    );
    expect(defined.length).toBeGreaterThan(0);
    expect(Object.fromEntries(defined)).toEqual(Object.fromEntries(declared));
  });
});

test('Expo is told of every module class', () => {
  const { android } = JSON.parse(read('modules/touch-lock/expo-module.config.json'));
  const classes = found(shell, /^class (\w+) : Module\(\)/gm);
  expect(android.modules.sort()).toEqual(
    classes.map((name) => `expo.modules.touchlock.shell.${name}`),
  );
});

test('every call into the engine runs on the main thread', () => {
  const kotlin = shellFile('TouchLockModule');
  expect(found(kotlin, /AsyncFunction\("(\w+)"\).*\.runOnQueue\(Queues\.MAIN\)/g)).toEqual(
    found(kotlin, /Function\("(\w+)"\)/g),
  );
});

test('the engine, the module, the binding and the port name the same events', () => {
  const sent = found(engine, /"type" to "(\w+)"/g);
  expect(found(found(shell, /\bEvents\((.*)\)/g)[0], /"(\w+)"/g)).toEqual(sent);
  expect(found(found(binding, /lockEventNames = \[([^\]]*)/g)[0], /'(\w+)'/g)).toEqual(sent);
  expect(found(read('src/ports/touchLock.ts'), /type: '(\w+)'/g)).toEqual(sent);
});

test('the headless task has one name', () => {
  expect(found(shell, /SYNC_TASK = "(\w+)"/g)).toEqual(found(binding, /syncTaskName = '(\w+)'/g));
});

test('the shell knows every settings page and permission field of the port', () => {
  const port = 'src/ports/permissions.ts';
  expect(found(shellFile('SettingsPages'), /"(\w+)" ->/g)).toEqual(unionIn(port, 'SettingsPage'));
  expect(found(shellFile('PermissionStatus'), /"(\w+)" to /g)).toEqual(
    found(read(port), /^ {2}(\w+): /gm),
  );
});

test('a request to add the tile or widget is answered in the words of the port', () => {
  expect(found(shellFile('AddRequests'), /"(\w+)"/g)).toEqual(
    unionIn('src/ports/launcher.ts', 'AddResult'),
  );
});

test('the shell reports the accessibility states that the port declares', () => {
  const [union] = found(read('src/ports/permissions.ts'), /accessibility: (.*);/g);
  const returnStatements = found(shellFile('PermissionStatus'), /return (.*".*)/g).join();
  expect(found(returnStatements, /"(\w+)"/g)).toEqual(found(union, /'(\w+)'/g));
});

test('an installed app has the same fields in Kotlin and TypeScript', () => {
  const [fields] = found(read('src/ports/launcher.ts'), /interface InstalledApp \{([^}]*)/g);
  expect(found(shellFile('InstalledApps'), /"(\w+)" to /g)).toEqual(found(fields, /^ +(\w+): /gm));
});

test('the sticker pack results have the same fields in Kotlin and TypeScript', () => {
  const resultTypes = found(binding, /(?:listChatApps|addStickerPack)\(.*\): (.*)/g).join();
  expect(found(shellFile('ChatApps'), /"(\w+)" to /g)).toEqual(found(resultTypes, /(\w+): /g));
});

// Against compileSdk 35 and later, Kotlin binds these to java.util.List and not to its own extensions.
test('no Kotlin calls the List methods that throw NoSuchMethodError before Android 15', () => {
  expect((engine + shell).match(/\.remove(First|Last)\(\)/g)).toBeNull();
});

test("each preset's shortcut has its own icon", () => {
  const ownIcon = /"(\w+)" -> R\.drawable\.touch_lock_shortcut_\1$/gm;
  expect(found(shell, ownIcon)).toEqual([...presetIds].sort());
});

test('the shell and lottie-react-native ask for one version of Lottie', () => {
  const version = /com\.airbnb\.android:lottie:([\d.]+)/g;
  expect(found(read('modules/touch-lock/android/build.gradle'), version)).toEqual(
    found(read('node_modules/lottie-react-native/android/build.gradle'), version),
  );
});

describe("Android's own words", () => {
  const translations = locales.filter((locale) => locale !== sourceLocale);
  const namesIn = (folder) =>
    found(read(moduleResources, folder, 'strings.xml'), /<string name="(\w+)"/g);

  test.each(translations)('are all translated into %s', (locale) => {
    expect(namesIn(`values-${locale}`)).toEqual(namesIn('values'));
  });

  test('hold no bare quotation mark, which the resource compiler refuses or drops', () => {
    const folders = fs.readdirSync(moduleResources).filter((name) => name.startsWith('values'));
    const texts = folders.flatMap((folder) =>
      found(read(moduleResources, folder, 'strings.xml'), />(.*)<\/string>/g),
    );
    expect(texts.filter((text) => /(?<!\\)['"]/.test(text))).toEqual([]);
  });
});

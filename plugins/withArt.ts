import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';
import fs from 'node:fs/promises';
import path from 'node:path';

const font = '@expo-google-fonts/nunito/700Bold/Nunito_700Bold.ttf';
const assetDirectories = ['animations', 'pictures', 'stickers'];
const metroOnlyExtensions = ['.lot', '.ts'];
/** The other icons are the launcher's and the splash screen's, which app.json hands to Expo. */
const shellIcon = /^(notification|tile|widget|shortcut).*\.png$/;

async function copyArt(projectRoot: string, target: string) {
  const source = path.join(projectRoot, 'assets');
  const assets = path.join(target, 'assets/touch-lock');
  await fs.rm(target, { recursive: true, force: true });

  for (const directory of assetDirectories) {
    await fs.cp(path.join(source, directory), path.join(assets, directory), {
      recursive: true,
      filter: (file) => !metroOnlyExtensions.includes(path.extname(file)),
    });
  }
  await fs.cp(
    require.resolve(font, { paths: [projectRoot] }),
    path.join(assets, 'fonts', path.basename(font)),
  );

  const icons = await fs.readdir(path.join(source, 'icons'));
  for (const icon of icons.filter((name) => shellIcon.test(name))) {
    const resource = `touch_lock_${icon.replaceAll('-', '_')}`;
    await fs.cp(
      path.join(source, 'icons', icon),
      path.join(target, 'res/drawable-nodpi', resource),
    );
  }
}

/**
 * Kotlin cannot reach what Metro bundles, so this copies the art into the generated Android project,
 * where the module's build.gradle picks it up.
 */
const withArt: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      await copyArt(projectRoot, path.join(platformProjectRoot, 'touch-lock-art'));
      return mod;
    },
  ]);

export default withArt;

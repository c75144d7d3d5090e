import './page.css';

import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { Asset } from 'expo-asset';
import { createRoot } from 'react-dom/client';

import { palettes } from '../../src/ui/palette';
import { appIconUri } from '../appIcons';
import { Desk } from '../desk/desk';
import { packages } from '../model/packages';
import { rootElement } from '../page';
import { Handset } from './handset/Handset';
import { Controls } from './panel/Controls';
import { Guide } from './panel/Guide';
import { DeskContext } from './useDesk';

function loadFonts() {
  const fontsByWeight = { 600: Nunito_600SemiBold, 700: Nunito_700Bold, 800: Nunito_800ExtraBold };
  return Promise.all(
    Object.entries(fontsByWeight).map(async ([weight, font]) => {
      const fontFace = new FontFace('Nunito', `url("${Asset.fromModule(font).uri}")`, { weight });
      document.fonts.add(await fontFace.load());
    }),
  );
}

function applyTheme() {
  for (const [role, colour] of Object.entries(palettes.day)) {
    document.documentElement.style.setProperty(`--${role}`, colour);
  }
  document.querySelector('link[rel=icon]')?.setAttribute('href', appIconUri(packages.ours));
}

export async function startPage() {
  // Plate measures its text on mount, so the fonts must load before the first render.
  await loadFonts();
  applyTheme();
  const root = createRoot(rootElement());
  root.render(
    <p className="other-tab">
      The pretend phone is open in another tab. Close that one to use it here.
    </p>,
  );

  // Two tabs would overwrite each other's saved state. The lock is held until this tab closes.
  return navigator.locks.request('pretend-phone', () => {
    window.desk = new Desk();
    root.render(
      <DeskContext value={window.desk}>
        <div className="page">
          <Guide />
          <Handset />
          <Controls />
        </div>
      </DeskContext>,
    );
    return new Promise<never>(() => undefined);
  });
}

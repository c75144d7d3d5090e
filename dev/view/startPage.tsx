import './page.css';

import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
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

function dressLikeTheApp() {
  for (const [weight, font] of Object.entries({
    600: Nunito_600SemiBold,
    800: Nunito_800ExtraBold,
  })) {
    document.fonts.add(new FontFace('Nunito', `url("${Asset.fromModule(font).uri}")`, { weight }));
  }
  for (const [role, colour] of Object.entries(palettes.day)) {
    document.documentElement.style.setProperty(`--${role}`, colour);
  }
  document.querySelector('link[rel=icon]')?.setAttribute('href', appIconUri(packages.ours));
}

export function startPage() {
  dressLikeTheApp();
  const root = createRoot(rootElement());
  root.render(
    <p className="other-tab">
      The pretend phone is open in another tab. Close that one to use it here.
    </p>,
  );

  // Two tabs would each save over the other's phone. The lock is held until this one closes.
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

// The browser's entry to the app: what index.ts does on a phone, with the stand-ins handed in.
import './frame.css';

import { createRoot } from 'react-dom/client';

import { createApp } from '../../src/app/createApp';
import type { Desk } from '../desk/desk';
import { rootElement, systemBars } from '../page';
import { createStandIns } from '../standIns';
import { runErrands } from './errands';
import { emulateFontScale } from './fontScale';

function applyDisplaySettings({ phone, extras }: Desk) {
  const page = document.documentElement;
  page.lang = extras.language;
  emulateFontScale(phone.display.fontScale);
  page.style.setProperty('--system-bars', systemBars(phone.display));
}

export async function startApp() {
  const { desk } = window.parent;
  const life = desk?.app;
  if (!life) {
    location.replace('/');
    return;
  }

  await runErrands({ desk, life });
  const { Root, syncInBackground } = createApp(createStandIns({ desk, life }));
  const root = createRoot(rootElement());
  const activity = <Root />;

  let revision = NaN;
  life.pulses.subscribe(() => {
    if (revision === desk.revision) return;
    revision = desk.revision;
    applyDisplaySettings(desk);
    root.render(life.hasActivity && activity);
    if (life.deliveries.delete('wakeUp')) {
      syncInBackground().then(() => (life.backgroundSyncs += 1), console.warn);
    }
  });
}

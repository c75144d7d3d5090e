import { msg } from '@lingui/core/macro';
import { I18nProvider } from '@lingui/react';
import { useEffect } from 'react';
import { toast } from 'sonner-native';
import { createData } from '../data';
import { DataContext } from '../data/react';
import { chooseLanguage, createI18n } from '../locales/languages';
import type { Ports } from '../ports';
import { wording } from '../rules/wording';
import { PortsContext } from '../ui/ports';
import { App } from './App';
import { overlayColours, overlayWords } from './overlayLook';

/** Call it once for each process: the screens and the background task share one database. */
export function createApp(ports: Ports) {
  const i18n = createI18n('en');
  const data = createData(
    ports,
    () => ({ ...wording(i18n), words: overlayWords(i18n), colours: overlayColours }),
    (problem) => {
      console.warn(problem);
      const message = msg`Something could not be saved. Check that the phone has free space.`;
      if (ports.device.isAppInFront()) toast.error(i18n._(message), { id: 'notSaved' });
    },
  );

  function followLanguage() {
    const { language, tag } = chooseLanguage(ports.device.languages());
    if (i18n.locales?.[0] !== tag) i18n.activate(language, [tag]);
  }
  followLanguage();

  function Root() {
    // In this order, so that the sync on coming to the front sends the overlay its new words.
    useEffect(() => {
      followLanguage();
      return ports.device.onFrontChange(followLanguage);
    }, []);
    useEffect(() => data.follow(), []);

    return (
      <PortsContext value={ports}>
        <DataContext value={data}>
          <I18nProvider i18n={i18n}>
            <App />
          </I18nProvider>
        </DataContext>
      </PortsContext>
    );
  }

  async function syncInBackground() {
    followLanguage();
    await data.sync({ waitForStore: true });
  }

  return { Root, syncInBackground };
}

import { overlayColours, overlayWords } from '../../src/app/overlayLook';
import { changeSetup } from '../../src/data/commands/preferences';
import { recordStoreAnswer } from '../../src/data/commands/premium';
import { importFile } from '../../src/data/move/importFile';
import { createStore } from '../../src/data/store';
import { createI18n } from '../../src/locales/languages';
import { wording } from '../../src/rules/wording';
import { createStandIns } from '../standIns';
import type { Link } from '../standIns/link';
import { sampleFamily } from './sampleFamily';

/** Through the app's own data layer. The app then opens the database afresh. */
export async function runErrands(link: Link) {
  const { errands, subscription } = link.desk.extras;
  if (errands.length === 0 || link.desk.phone.state.diskFull) return;

  const i18n = createI18n('en');
  const presentation = { ...wording(i18n), words: overlayWords(i18n), colours: overlayColours };
  const { write } = createStore(createStandIns(link), () => presentation);

  // A family with a history is past onboarding too.
  await write((writing) => changeSetup(writing, { onboardingDone: true }));
  await write((writing) => recordStoreAnswer(writing, subscription));
  if (errands.includes('loadSampleFamily')) {
    await write((writing) => importFile(writing, sampleFamily(writing.now, writing.zone)));
  }
  link.desk.set({ errands: [] });
}

import { screenSizes } from '../../dev/model/screenSizes';
import { lockedPhone } from '../../dev/replay/lockedPhone';
import { guideWords } from '../../src/features/cards/babysitter/words';
import { createI18n } from '../../src/locales/languages';
import { ghostPositions, ghostSizes, unlockGestures } from '../../src/rules/settings';
import { presentation } from '../support/presentation';
import { carer } from './carer';

const i18n = createI18n('en');

function handOver(onCard, lock = {}, state = {}) {
  const guide = { position: 'tr', name: null, onceMore: presentation.words.onceMore, ...onCard };
  const card = guideWords(i18n, guide);
  const phone = lockedPhone(
    { position: guide.position, unlockGesture: guide.unlockGesture, ...lock },
    state,
  );
  phone.advance(5000);
  expect(phone.shielded).toBe(true);
  return { card, phone, ...carer(phone, card) };
}

describe.each(unlockGestures)('doing what the %s card says', (unlockGesture) => {
  test.each(ghostPositions)(
    'unlocks an invisible ghost at %s, on any phone held either way',
    (position) => {
      for (const size of ghostSizes) {
        for (const screen of Object.values(screenSizes)) {
          for (const landscape of [false, true]) {
            const state = { size: screen, landscape, heldSideways: landscape };
            const { card, phone, follow } = handOver(
              { unlockGesture, position },
              { size, hideGhost: true },
              state,
            );
            follow(card.unlock);
            expect(phone.shielded).toBe(false);
          }
        }
      }
    },
  );

  test('unlocks a ghost that has been poked, by doing it once more', () => {
    const { card, phone, afterPokes, unlockBy } = handOver({ unlockGesture });
    afterPokes();
    expect(unlockBy(card.unlock)).toBe(true);
    expect(phone.shielded).toBe(false);
  });

  test('unlocks by the volume button, then locks again', () => {
    const { card, phone, follow } = handOver({ unlockGesture });
    follow(card.emergency);
    expect(phone.shielded).toBe(false);
    follow(card.relock);
    expect(phone.shielded).toBe(true);
  });
});

test.each(['triple', 'hold', 'slide', 'shake'])(
  'a %s card still works once only the double-tap is in force',
  (unlockGesture) => {
    const { card, phone, unlockBy } = handOver({ unlockGesture }, { unlockGesture: 'double' });
    unlockBy(card.unlock);
    expect(phone.shielded).toBe(true);
    unlockBy(card.fallback);
    expect(phone.shielded).toBe(false);
  },
);

test('a shake card works on a phone that cannot feel a shake', () => {
  const { card, phone, unlockBy } = handOver(
    { unlockGesture: 'shake' },
    {},
    { hasAccelerometer: false },
  );
  unlockBy(card.unlock);
  expect(phone.shielded).toBe(true);
  unlockBy(card.fallback);
  expect(phone.shielded).toBe(false);
});

test('the double-tap card has nothing to fall back on', () => {
  expect(handOver({ unlockGesture: 'double' }).card.fallback).toBeNull();
});

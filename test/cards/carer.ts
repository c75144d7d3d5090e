import type { PretendPhone } from '../../dev/model/pretendPhone';
import type { guideWords, Instruction } from '../../src/features/cards/babysitter/words';

/** Someone who knows nothing of the settings, and does only what the English card's words say. */
export function carer(phone: PretendPhone, card: ReturnType<typeof guideWords>) {
  const { left, top, width, height } = phone.display.safeArea;
  const where = card.find.detail;
  const thumb = 48;
  const x = left + (where.includes('left') ? thumb : width - thumb);
  const fromTop = where.includes('top') ? thumb : height - thumb;
  const y = top + (where.includes('halfway') ? height / 2 : fromTop);

  const sees = (words: string) =>
    phone.scene.some((item) => item.kind === 'text' && item.text === words);

  function press(whileDown: () => number | void) {
    phone.touch('down', 0, x, y);
    phone.touch('up', 0, whileDown() ?? x, y);
  }

  function tap(times: number) {
    for (let count = 0; count < times; count++) {
      press(() => phone.advance(120));
      phone.advance(250);
    }
  }

  function untilTheRingFills() {
    for (let waited = 0; waited < 3000; waited += 50) {
      phone.advance(50);
      const ring = phone.scene.find((item) => item.kind === 'ring');
      if (ring) return phone.advance(ring.fillMs + 500);
    }
  }

  function across(direction: number) {
    const distance = direction * width * 0.7;
    for (let step = 1; step <= 10; step++) {
      phone.advance(80);
      phone.touch('move', 0, x + (distance * step) / 10, y);
    }
    return x + distance;
  }

  function follow({ title, detail }: Instruction) {
    const seconds = /^Hold the volume-down button .* for (\d+) seconds/.exec(detail)?.[1];
    if (seconds) {
      phone.keys.down('volumeDown');
      phone.advance(Number(seconds) * 1000);
      phone.keys.up('volumeDown');
    } else if (/^Two quick taps|^Tap the ghost twice/.test(detail)) tap(2);
    else if (/^Three quick taps/.test(detail)) tap(3);
    else if (/until the ring fills\. Then let go/.test(detail)) press(untilTheRingFills);
    else if (/straight across the screen\. Then let go/.test(detail))
      press(() => across(title.endsWith('left') ? -1 : 1));
    else if (/shake it hard, 3 times/.test(detail)) phone.shake();
    else throw new Error(`The carer does not understand “${detail}”`);
    phone.advance(2000);
  }

  /** Returns whether the ghost asked for it again. */
  function unlockBy(instruction: Instruction) {
    follow(instruction);
    const asked = sees(/“(.+)”/.exec(card.repeat.title)[1]);
    if (asked) follow(instruction);
    return asked;
  }

  function afterPokes() {
    tap(5);
    phone.advance(10_000);
  }

  return { follow, unlockBy, afterPokes };
}

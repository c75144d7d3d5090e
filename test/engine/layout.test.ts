import { screenSizes } from '../../dev/model/screenSizes';
import { ghostPositions, ghostSizes } from '../../src/rules/settings';
import { createLockedPhone, TestPhone } from './testPhone';

function getOverlapArea(a, b) {
  const width = Math.min(a.left + a.width, b.left + b.width) - Math.max(a.left, b.left);
  const height = Math.min(a.top + a.height, b.top + b.height) - Math.max(a.top, b.top);
  return Math.max(0, width) * Math.max(0, height);
}

/** Names the cell of a 3 × 3 grid over the display that contains the point. */
function getGridCell({ x, y }, display) {
  const row = ['t', 'm', 'b'][Math.floor((3 * y) / display.height)];
  const column = ['l', 'center', 'r'][Math.floor((3 * x) / display.width)];
  return row + column;
}

const layouts = ghostPositions.flatMap((position) =>
  ghostSizes.flatMap((size) =>
    ['portrait', 'landscape'].map((orientation) => ({ position, size, orientation })),
  ),
);

describe.each(layouts)('$position, size $size, $orientation', ({ position, size, orientation }) => {
  let phone;
  beforeAll(() => {
    phone = createLockedPhone({ timerMinutes: 2, next: 'bath' }, { settings: { position, size } });
    if (orientation === 'landscape') phone.rotate();
  });

  it('draws the ghost at that position', () => {
    expect(getGridCell(phone.getItemCenter('ghost'), phone.display)).toBe(position);
  });

  it('keeps every item inside the safe area', () => {
    for (const { rect } of phone.scene) {
      expect(getOverlapArea(rect, phone.display.safeArea)).toBeCloseTo(rect.width * rect.height);
    }
  });

  it('keeps the timer badge clear of the ghost', () => {
    const ghostRect = phone.findSceneItem('ghost').rect;
    for (const id of ['sleepy', 'next', 'badge']) {
      expect(getOverlapArea(phone.findSceneItem(id).rect, ghostRect)).toBe(0);
    }
  });
});

it('moves the ghost to the middle of its side with placeReachable', () => {
  const reachable = createLockedPhone({ placeReachable: true }, { settings: { position: 'tl' } });
  const middleLeft = createLockedPhone({}, { settings: { position: 'ml' } });
  expect(reachable.getItemCenter('ghost')).toEqual(middleLeft.getItemCenter('ghost'));
});

it('keeps a note clear of the timer badge on a small display with large text', () => {
  const state = { size: screenSizes.small, largeText: true };
  const phone = createLockedPhone({ timerMinutes: 2 }, { settings: { position: 'tr' }, state });
  phone.calls.ring();
  const noteRect = phone.findSceneItem('note').rect;
  expect(getOverlapArea(noteRect, phone.findSceneItem('badge').rect)).toBe(0);
});

it('scales text with the system font scale, up to 1.5×', () => {
  const phone = new TestPhone();
  phone.placeOverlay();
  const defaultSize = phone.findSceneItem('note').size;
  phone.set({ largeText: true });
  expect(phone.findSceneItem('note').size).toBe(1.5 * defaultSize);
});

it.each(layouts)(
  'fits the quota message and its button on a small display: $position, size $size, $orientation',
  ({ position, size, orientation }) => {
    const phone = new TestPhone({ state: { size: screenSizes.small, largeText: true } });
    const free = { ...phone.plan.free, position, size };
    phone.updatePlan({ premiumUntil: null, free, cap: { perDay: 0, extra: {} } });
    if (orientation === 'landscape') phone.rotate();
    phone.placeAndLock();
    expect(phone.sceneItemIds).toEqual(['ghost', 'remove', 'note', 'seeOptions']);
  },
);

it.each([
  ['ml', '»'],
  ['mr', '«'],
])('marks the direction of the slide track at %s with %s', (position, expectedArrow) => {
  const phone = createLockedPhone({}, { settings: { position, unlockGesture: 'slide' } });
  expect(phone.findSceneItem('trackArrow').text).toBe(expectedArrow);
});

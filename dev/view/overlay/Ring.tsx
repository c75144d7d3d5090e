import type { SceneItem } from '../../engine/types';

export function Ring({ item }: { item: Extract<SceneItem, { kind: 'ring' }> }) {
  const circle = { cx: '50%', cy: '50%', r: (item.rect.width - item.thickness) / 2 };
  const filling = { animationDuration: `${item.fillMs}ms`, '--unfilled': 1 - item.from };
  return (
    <svg className="ring" fill="none" strokeWidth={item.thickness} aria-hidden>
      <circle {...circle} stroke={item.trackColour} />
      <circle {...circle} stroke={item.colour} pathLength={1} className="timed" style={filling} />
    </svg>
  );
}

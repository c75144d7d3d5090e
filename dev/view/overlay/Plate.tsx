import { useLayoutEffect, useRef } from 'react';

import type { SceneItem } from '../../engine/types';

const smallestSize = 8;

/** Text that wraps, and shrinks until it fits. */
export function Plate({ item }: { item: Extract<SceneItem, { kind: 'text' }> }) {
  const { text, size, rect, padding } = item;
  const words = useRef<HTMLSpanElement>(null);

  useLayoutEffect(() => {
    const element = words.current;
    for (let tried = size; element && tried >= smallestSize; tried -= 1) {
      element.style.fontSize = `${tried}px`;
      if (element.offsetHeight <= rect.height && element.scrollWidth <= element.clientWidth) return;
    }
  }, [text, size, rect.width, rect.height]);

  return (
    <div
      className="plate"
      role={item.action ? undefined : 'status'}
      aria-hidden={item.action ? true : undefined}
      style={{
        color: item.colour,
        background: item.background,
        borderRadius: item.cornerRadius,
        paddingInline: padding,
      }}
    >
      <span ref={words}>{text}</span>
    </div>
  );
}

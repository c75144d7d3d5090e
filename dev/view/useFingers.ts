import type { PointerEvent } from 'react';

import type { TouchPhase } from '../engine/types';
import { useDesk } from './useDesk';

/** Handlers that pass an element's pointer events to the phone's touchscreen, which routes them. */
export function useFingers() {
  const { phone, pace } = useDesk();

  const pass = (phase: TouchPhase) => (event: PointerEvent) => {
    const glass = event.currentTarget.closest('.screen')?.getBoundingClientRect();
    if (!glass || (phase === 'down' && event.button !== 0)) return;
    if (phase === 'down') event.currentTarget.setPointerCapture(event.pointerId);
    const dpPerPixel = phone.display.width / glass.width;
    const x = (event.clientX - glass.left) * dpPerPixel;
    const y = (event.clientY - glass.top) * dpPerPixel;
    phone.touch(phase, event.pointerId, x, y, pace.catchUp(event.timeStamp));
  };

  return {
    onPointerDown: pass('down'),
    onPointerMove: pass('move'),
    onPointerUp: pass('up'),
    onPointerCancel: pass('cancel'),
  };
}

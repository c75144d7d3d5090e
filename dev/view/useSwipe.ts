import { useRef, type MouseEvent, type PointerEvent } from 'react';

const swipePixels = 24;

/** Handlers for a button that a swipe up or down also presses, once. */
export function useSwipe(direction: 'up' | 'down', onSwipe: () => void) {
  const startY = useRef<number | null>(null);
  const swiped = useRef(false);
  return {
    onPointerDown: (event: PointerEvent) => {
      event.currentTarget.setPointerCapture(event.pointerId);
      startY.current = event.clientY;
      swiped.current = false;
    },
    onPointerMove: ({ clientY }: PointerEvent) => {
      if (startY.current === null || swiped.current) return;
      swiped.current = (clientY - startY.current) * (direction === 'down' ? 1 : -1) > swipePixels;
      if (swiped.current) onSwipe();
    },
    onLostPointerCapture: () => {
      startY.current = null;
    },
    onClick: ({ detail }: MouseEvent) => {
      if (detail === 0 || !swiped.current) onSwipe();
    },
  };
}

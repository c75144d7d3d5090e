import { useState } from 'react';

const bubbleCount = 7;

/** Scatters by number, so that a bubble keeps its place from one drawing to the next. */
const placeOf = (bubble: number) => ({
  left: `${4 + ((bubble * 37) % 68)}%`,
  top: `${14 + ((bubble * 29) % 64)}%`,
  width: 64 + ((bubble * 17) % 44),
  animationDelay: `${-(bubble % 5)}s`,
});

export function Bubbles() {
  const [bubbles, setBubbles] = useState(Array.from({ length: bubbleCount }, (_, index) => index));
  const next = Math.max(...bubbles) + 1;
  const pop = (popped: number) =>
    setBubbles([...bubbles.filter((bubble) => bubble !== popped), next]);
  return (
    <>
      <h2 className="app-title">Popped: {next - bubbleCount}</h2>
      {bubbles.map((bubble) => (
        <button
          key={bubble}
          className="bubble"
          aria-label="Bubble"
          style={placeOf(bubble)}
          onClick={() => pop(bubble)}
        />
      ))}
    </>
  );
}

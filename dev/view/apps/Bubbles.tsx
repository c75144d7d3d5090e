import { useState } from 'react';

const bubbleCount = 7;

/** The R2 low-discrepancy sequence, which spreads consecutive ids evenly over two dimensions. */
const sequenceStep = { x: 0.7549, y: 0.5698 };

const getBubbleStyle = (id: number) => ({
  left: `${4 + 68 * ((id * sequenceStep.x) % 1)}%`,
  top: `${14 + 64 * ((id * sequenceStep.y) % 1)}%`,
  width: 64 + ((id * 17) % 44),
  animationDelay: `${-(id % 5)}s`,
});

export function Bubbles() {
  const [bubbleIds, setBubbleIds] = useState(Array.from({ length: bubbleCount }, (_, id) => id));
  const nextId = Math.max(...bubbleIds) + 1;
  const replaceBubble = (poppedId: number) =>
    setBubbleIds([...bubbleIds.filter((id) => id !== poppedId), nextId]);
  return (
    <>
      <h2 className="app-title">Popped: {nextId - bubbleCount}</h2>
      {bubbleIds.map((id) => (
        <button
          key={id}
          className="bubble"
          aria-label="Bubble"
          style={getBubbleStyle(id)}
          onClick={() => replaceBubble(id)}
        />
      ))}
    </>
  );
}

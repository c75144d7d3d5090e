import { useDesk } from '../useDesk';

/** Shows where the simulated toddler's pointers are down. */
export function PointerMarkers() {
  const { activePointers } = useDesk().toddlerPlayback;
  return [...activePointers].map(([pointerId, { x, y }]) => (
    <span key={pointerId} className="pointer-marker" style={{ left: x, top: y }} />
  ));
}

import { useNow } from '../useNow';

export function BigClock() {
  const now = useNow();
  return (
    <p className="big-clock">
      <time>{now.toFormat('HH:mm')}</time>
      {now.toFormat('cccc d LLLL')}
    </p>
  );
}

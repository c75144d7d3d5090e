import type { LucideIcon } from 'lucide-react-native';
import {
  useEffect,
  useEffectEvent,
  useState,
  type KeyboardEvent as ReactKeyboardEvent,
} from 'react';

interface Props {
  label: string;
  /** The characters that hold it from anywhere on the page. The first is the one to advertise. */
  keys: string;
  icon: LucideIcon;
  onChange: (down: boolean) => void;
}

/** A key that can be held: by pointer, by Space or Enter while it has the focus, or by its own key. */
export function SideKey({ label, keys, icon: Icon, onChange }: Props) {
  const [held, setHeld] = useState(false);
  const hold = (down: boolean) => {
    if (down === held) return;
    setHeld(down);
    onChange(down);
  };
  const release = () => hold(false);

  const onPageKey = useEffectEvent(({ type, key, ctrlKey, metaKey, repeat }: KeyboardEvent) => {
    if (!keys.includes(key) || ctrlKey || metaKey || repeat) return;
    setHeld(type === 'keydown');
    onChange(type === 'keydown');
  });
  const onPageBlur = useEffectEvent(release);
  useEffect(() => {
    const listening = new AbortController();
    addEventListener('keydown', onPageKey, listening);
    addEventListener('keyup', onPageKey, listening);
    addEventListener('blur', onPageBlur, listening);
    return () => listening.abort();
  }, []);

  const onOwnKey = ({ type, key }: ReactKeyboardEvent) => {
    if (key === ' ' || key === 'Enter') hold(type === 'keydown');
  };

  return (
    <button
      className={held ? 'side-key held' : 'side-key'}
      aria-label={label}
      title={`${label} (or the ${keys.charAt(0)} key)`}
      onPointerDown={(event) => {
        event.currentTarget.setPointerCapture(event.pointerId);
        hold(true);
      }}
      onPointerUp={release}
      onPointerCancel={release}
      onContextMenu={(event) => event.preventDefault()}
      onKeyDown={onOwnKey}
      onKeyUp={onOwnKey}
      onBlur={release}
    >
      <Icon size={20} strokeWidth={2.75} />
    </button>
  );
}

import BatteryFull from 'lucide-react-native/icons/battery-full';
import Bell from 'lucide-react-native/icons/bell';
import Music from 'lucide-react-native/icons/music';
import Phone from 'lucide-react-native/icons/phone';
import VolumeX from 'lucide-react-native/icons/volume-x';

import { useDesk } from '../useDesk';
import { useNow } from '../useNow';
import { useSwipe } from '../useSwipe';

export function StatusBar() {
  const desk = useDesk();
  const now = useNow();
  const swipeHandlers = useSwipe('down', () => desk.navigate('shade'));
  const { state, display } = desk.phone;
  return (
    <button
      className="bar status-bar"
      aria-label="Pull down the shade"
      style={{ height: display.safeArea.top }}
      {...swipeHandlers}
    >
      <time>{now.toFormat('HH:mm')}</time>
      {state.notifications.length > 0 && <Bell size={14} />}
      {(state.inVideoCall || state.call === 'connected') && <Phone size={14} />}
      {state.player && <Music size={14} />}
      <span className="grows" />
      {state.volume === 0 && <VolumeX size={16} />}
      <BatteryFull size={20} />
    </button>
  );
}

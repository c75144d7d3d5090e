import Circle from 'lucide-react-native/icons/circle';
import Square from 'lucide-react-native/icons/square';
import Triangle from 'lucide-react-native/icons/triangle';

import { useDesk } from '../useDesk';
import { useSwipe } from '../useSwipe';

/** On the older phone, Home is the handle of gesture navigation. */
export function NavigationBar() {
  const desk = useDesk();
  const home = useSwipe('up', () => desk.navigate('home'));
  const { state, display } = desk.phone;
  const { top, width, height } = display.safeArea;
  return (
    <nav
      className="bar navigation-bar"
      aria-label="Navigation bar"
      style={state.landscape ? { left: width } : { top: top + height }}
    >
      <button aria-label="Back" title="Back" onClick={() => desk.navigate('back')}>
        <Triangle size={16} />
      </button>
      <button aria-label="Home" title="Home" {...home}>
        {state.swipesEscape ? <span className="handle" /> : <Circle size={18} />}
      </button>
      <button aria-label="Recents" title="Recents" onClick={() => desk.navigate('recents')}>
        <Square size={16} />
      </button>
    </nav>
  );
}

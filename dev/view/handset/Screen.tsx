import '../system/system.css';

import { lockScreen } from '../../model/display';
import { systemBars } from '../../page';
import { OpenApps } from '../apps/OpenApps';
import { Overlay } from '../overlay/Overlay';
import { DialogSheet } from '../system/DialogSheet';
import { LockScreen } from '../system/LockScreen';
import { NavigationBar } from '../system/NavigationBar';
import { Shade } from '../system/Shade';
import { StatusBar } from '../system/StatusBar';
import { VolumePanel } from '../system/VolumePanel';
import { useDesk } from '../useDesk';
import { PointerMarkers } from './PointerMarkers';

/** The phone's windows, back to front. */
export function Screen() {
  const { phone, dialog } = useDesk();
  const { state, display, foreground } = phone;
  const style = {
    width: display.width,
    height: display.height,
    // While the rotation is held, the picture turns with the phone.
    rotate: `${(Number(state.landscape) - Number(state.heldSideways)) * 90}deg`,
    '--system-bars': systemBars(display),
  };

  return (
    <div
      className="screen"
      style={style}
      data-landscape={state.landscape}
      data-swipes-escape={state.swipesEscape}
      onContextMenu={(event) => event.preventDefault()}
    >
      <div
        className="lit"
        data-off={!state.screenOn}
        data-dimmed={phone.ours.window?.lowestBrightness}
      >
        <OpenApps />
        {dialog && <DialogSheet dialog={dialog} />}
        {foreground === lockScreen && state.screenOn && <LockScreen />}
        {state.shadeOpen && <Shade />}
        <StatusBar />
        <NavigationBar />
        {state.volumePanelOpen && <VolumePanel />}
        <Overlay />
      </div>
      <PointerMarkers />
      {!state.screenOn && <p className="dark-screen">The screen is off. Press the power key.</p>}
    </div>
  );
}

import { packages } from '../../../dev/model/packages';
import { bothPermissions, type PhoneState } from '../../../dev/model/state';
import { DAY, HOUR, MINUTE, SECOND } from '../../support/time';
import { killTimings } from '../simulatedDisk';
import type { Simulation } from '../simulation';
import { timeZones } from './phoneState';

function setPhoneState(simulation: Simulation, values: Partial<PhoneState>) {
  simulation.runStep(`set ${JSON.stringify(values)}`, () => simulation.phone.set(values));
}

function killProcess(simulation: Simulation) {
  simulation.runStep('kill', () => simulation.phone.kill());
}

function scheduleKillAtWrite(simulation: Simulation) {
  const { disk, random } = simulation;
  const offset = random.nextInt(1, 4);
  const timing = random.pickItem(killTimings);
  simulation.runStep(`kill ${timing} write +${offset}`, () => disk.scheduleKill(offset, timing));
}

function fillDisk(simulation: Simulation) {
  setPhoneState(simulation, { diskFull: true });
}

function rejectWindows(simulation: Simulation) {
  setPhoneState(simulation, { refusesWindow: true });
}

function revokePermission(simulation: Simulation) {
  const revocations = [{ overlay: false }, { accessibility: 'off' }, { accessibility: 'dead' }];
  setPhoneState(simulation, simulation.random.pickItem(revocations));
}

function changeClock(simulation: Simulation) {
  const { phone, random, monitors } = simulation;
  const maxOffsetMs = random.pickItem([MINUTE, HOUR, HOUR, 3 * DAY]);
  const offsetMs = random.nextInt(-maxOffsetMs, maxOffsetMs);
  monitors.quota.recordCurrentDate();
  simulation.runStep(`move wall clock by ${offsetMs} ms`, () => phone.moveWallClock(offsetMs));
}

function changeZone(simulation: Simulation) {
  simulation.monitors.quota.recordCurrentDate();
  setPhoneState(simulation, { zone: simulation.random.pickItem(timeZones) });
}

function receiveCall(simulation: Simulation) {
  const { phone, random } = simulation;
  simulation.runStep('ring', () => phone.calls.ring());
  simulation.advanceTime(random.nextInt(0, 8 * SECOND));
  if (random.nextBoolean(0.5)) simulation.runStep('answer call', () => phone.calls.answer());
}

function soundAlarm(simulation: Simulation) {
  simulation.runStep('sound alarm', () => simulation.phone.calls.soundAlarm());
}

function openKeyboard(simulation: Simulation) {
  setPhoneState(simulation, { keyboardOpen: true });
}

function toggleScreenReader(simulation: Simulation) {
  setPhoneState(simulation, { screenReaderOn: !simulation.phone.state.screenReaderOn });
}

export function injectFault(simulation: Simulation) {
  const fault = simulation.random.pickWeighted([
    [1, killProcess],
    [2, scheduleKillAtWrite],
    [2, fillDisk],
    [1, rejectWindows],
    [1, revokePermission],
    [1, changeClock],
    [1, changeZone],
    [2, receiveCall],
    [1, soundAlarm],
    [1, openKeyboard],
    [1, toggleScreenReader],
  ]);
  simulation.counters.increment(`fault ${fault.name}`);
  fault(simulation);
}

export function clearFaults(simulation: Simulation) {
  setPhoneState(simulation, { ...bothPermissions, diskFull: false, refusesWindow: false });
}

/** Ends calls and alarms, closes system panels, turns the screen on and dismisses the keyguard. */
export function dismissInterruptions(simulation: Simulation) {
  const { state, apps, calls, power } = simulation.phone;
  if (state.call !== 'none') simulation.runStep('end call', () => calls.hangUp());
  if (state.alarmSounding) simulation.runStep('stop alarm', () => calls.stopAlarm());
  if (!state.screenOn) simulation.runStep('power key', () => power.press());
  if (state.shadeOpen || state.keyboardOpen) {
    setPhoneState(simulation, { shadeOpen: false, keyboardOpen: false });
  }
  if (state.stack.includes(packages.emergency)) {
    simulation.runStep('close emergency screen', () => apps.close(packages.emergency));
  }
  if (state.keyguardLocked) simulation.runStep('enter PIN', () => power.enterPin());
}

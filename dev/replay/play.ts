import { lockScreen } from '../model/display';
import { packages } from '../model/packages';
import { foregroundApps, type Result, type Scenario } from './format';
import { lockedPhone } from './lockedPhone';
import { Performer } from './perform';

/** Steps run in order of time, then as listed. Whatever falls due at an instant comes before them. */
export function play(scenario: Scenario) {
  const phone = lockedPhone(scenario.lock, scenario.phone);
  const performer = new Performer(phone);
  const lockedAt = phone.now;
  const advanceTo = (ms: number) => phone.advance(lockedAt + ms - phone.now);

  // An open Session's record is only as fresh as its last heartbeat.
  let tapsHeard = 0;
  phone.lockEvents.subscribe(({ type }) => {
    if (type === 'tapCaught') tapsHeard += 1;
  });

  const steps = scenario.steps.filter(({ at }) => at <= scenario.until).sort((a, b) => a.at - b.at);
  for (const step of steps) {
    advanceTo(step.at);
    performer.perform(step);
  }
  advanceTo(scenario.until);

  const [session] = phone.engine.readJournal();
  const ended = session?.endReason ? session : null;
  const badge = phone.scene.find(({ id }) => id === 'badge');
  const result: Result = {
    name: scenario.name,
    state: phone.engine.getStatus().state,
    endReason: ended?.endReason ?? null,
    endedAtMs: ended?.durationMs ?? null,
    tapsCaught: ended?.tapsCaught ?? tapsHeard,
    touchesLeaked: performer.touchesLeaked,
    shielded: phone.shielded,
    foreground: foregroundApps.find((app) => packages[app] === phone.foreground) ?? lockScreen,
    shadeOpen: phone.state.shadeOpen,
    playing: phone.state.player === packages.video,
    screenOn: phone.state.screenOn,
    volume: phone.state.volume,
    badge: badge?.kind === 'text' ? badge.text : null,
  };
  return { result, failures: phone.failures };
}

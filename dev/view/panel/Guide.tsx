import './guide.css';

import Check from 'lucide-react-native/icons/check';
import { useEffect } from 'react';

import { Ghost } from '../../../src/ui/art/Ghost';
import type { Desk } from '../../desk/desk';
import { packages } from '../../model/packages';
import { bothPermissions } from '../../model/state';
import { useDesk } from '../useDesk';
import { steps } from './steps';

function tickStepsOff(desk: Desk) {
  let caught = 0;
  const stopCounting = desk.phone.lockEvents.subscribe(({ type }) => {
    if (type === 'tapCaught') caught += 1;
  });
  const stopTicking = desk.settled.subscribe(() => {
    const { stepsTried } = desk.extras;
    const done = steps.find(({ id, isDone }) => !stepsTried.includes(id) && isDone(desk, caught));
    if (done) desk.set({ stepsTried: [...stepsTried, done.id] });
  });
  return () => {
    stopCounting();
    stopTicking();
  };
}

function skipSetUp(desk: Desk) {
  desk.phone.set({
    ...bothPermissions,
    advancedProtection: false,
    notificationPermission: 'granted',
  });
  desk.run('skipOnboarding');
  desk.phone.apps.open(packages.ours);
}

export function Guide() {
  const desk = useDesk();
  useEffect(() => tickStepsOff(desk), [desk]);
  const { stepsTried } = desk.extras;
  const current = steps.find(({ id }) => !stepsTried.includes(id));

  return (
    <aside className="side guide" aria-label="Guide">
      <header>
        <Ghost pose={desk.status.state === 'locked' ? 'locked' : 'hello'} size={76} />
        <h1>Toddler Touch Lock</h1>
      </header>
      <p>
        Hand over the phone, and a ghost catches every tap. This is the real Android app and its
        real lock, on a pretend phone.
      </p>
      <section className="card">
        <h2>Try this</h2>
        <ol>
          {steps.map((step, index) => {
            const done = stepsTried.includes(step.id);
            return (
              <li key={step.id} data-done={done} aria-current={step === current && 'step'}>
                <span className="number">
                  {done ? (
                    <Check size={16} strokeWidth={3.5} role="img" aria-label="Done" />
                  ) : (
                    index + 1
                  )}
                </span>
                <h3>{step.title}</h3>
                {step === current && <p>{step.how}</p>}
                {step === current && index === 0 && (
                  <button onClick={() => skipSetUp(desk)}>Do it for me</button>
                )}
              </li>
            );
          })}
        </ol>
        {!current && (
          <p className="further">
            That is a whole hand-over. Next, start Cartoon time under Moments and skip to the end of
            its timer, or long-press the app’s icon.
          </p>
        )}
      </section>
    </aside>
  );
}

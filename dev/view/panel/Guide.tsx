import './guide.css';

import Check from 'lucide-react-native/icons/check';
import { useEffect } from 'react';

import { Ghost } from '../../../src/ui/art/Ghost';
import type { Desk } from '../../desk/desk';
import { packages } from '../../model/packages';
import { bothPermissions } from '../../model/state';
import { useDesk } from '../useDesk';
import { getInstruction, steps, type EventCounts } from './steps';

function trackCompletedSteps(desk: Desk) {
  const eventCounts: EventCounts = { tapCaught: 0, unlocked: 0 };
  const unsubscribeFromLock = desk.phone.lockEvents.subscribe(({ type }) => {
    // Ignores the practice lock in onboarding, which precedes the "lock" step.
    if (!desk.extras.stepsTried.includes('lock')) return;
    if (type === 'tapCaught' || type === 'unlocked') eventCounts[type] += 1;
  });
  const unsubscribeFromDesk = desk.settled.subscribe(() => {
    const { stepsTried } = desk.extras;
    const completedStep = steps.find(
      ({ id, isDone }) => !stepsTried.includes(id) && isDone(desk, eventCounts),
    );
    if (completedStep) desk.set({ stepsTried: [...stepsTried, completedStep.id] });
  });
  return () => {
    unsubscribeFromLock();
    unsubscribeFromDesk();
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
  useEffect(() => trackCompletedSteps(desk), [desk]);
  const { stepsTried } = desk.extras;
  const currentStep = steps.find(({ id }) => !stepsTried.includes(id));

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
            const isDone = stepsTried.includes(step.id);
            return (
              <li key={step.id} data-done={isDone} aria-current={step === currentStep && 'step'}>
                <span className="number">
                  {isDone ? (
                    <Check size={16} strokeWidth={3.5} role="img" aria-label="Done" />
                  ) : (
                    index + 1
                  )}
                </span>
                <h3>{step.title}</h3>
                {step === currentStep && <p>{getInstruction(step, desk)}</p>}
                {step === currentStep && index === 0 && (
                  <button onClick={() => skipSetUp(desk)}>Do it for me</button>
                )}
              </li>
            );
          })}
        </ol>
        {!currentStep && (
          <p className="further">
            That is a whole hand-over. Next, start Cartoon time under Moments and skip to the end of
            its timer, or long-press the app’s icon.
          </p>
        )}
      </section>
    </aside>
  );
}

import type { I18n, MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { DeviceFacts } from '../../ports/device';
import { trials, verdictOf, type Observations, type Trial, type Verdict } from './verdicts';

export const trialNames: Record<Trial, MessageDescriptor> = {
  back: msg({ message: 'Back', context: 'Android’s button or swipe' }),
  home: msg({ message: 'Home', context: 'Android’s button or swipe' }),
  shade: msg`Notification panel`,
  volume: msg`Emergency unlock`,
};

export const prompts: Record<Trial, { title: MessageDescriptor; how: MessageDescriptor }> = {
  back: {
    title: msg`Try to go back`,
    how: msg`Press Back, or swipe in from the side of the screen. Touch nothing else.`,
  },
  home: {
    title: msg`Try to go home`,
    how: msg`Press Home, or swipe up from the bottom edge twice, quickly.`,
  },
  shade: {
    title: msg`Pull down the notifications`,
    how: msg`Swipe down from the top edge, let go, and watch what happens.`,
  },
  volume: {
    title: msg`Hold volume-down`,
    how: msg`Keep it pressed for 5 seconds, until the padlock opens.`,
  },
};

const verdictNames: Record<Verdict, MessageDescriptor> = {
  held: msg`Held`,
  undone: msg`Got through and was undone`,
  gotThrough: msg`Got through`,
  notTried: msg`Not tried`,
};

export function verdictName(trial: Trial, verdict: Verdict) {
  if (trial !== 'volume' || verdict === 'notTried') return verdictNames[verdict];
  return verdict === 'held' ? msg`Worked` : msg`Did not unlock`;
}

const remedies: Record<Trial, Partial<Record<Verdict, MessageDescriptor>>> = {
  back: {
    gotThrough: msg`Back can close the video on this phone. Choose 3-button navigation in Android’s settings: the lock covers those buttons.`,
  },
  home: {
    undone: msg`The video comes back by itself, but may be paused. 3-button navigation, in Android’s settings, stops it leaving at all.`,
    gotThrough: msg`The ghost could not bring this app back. Choose 3-button navigation, and allow pop-ups from the background in App info if your phone lists them.`,
  },
  shade: {
    undone: msg`It shows for a moment and closes again. Do Not Disturb keeps your messages out of sight.`,
    gotThrough: msg`Switch the accessibility service off and on again, then repeat the check. Until then, use Do Not Disturb.`,
  },
  volume: {
    gotThrough: msg`It needs 5 seconds without a break. If you held it that long, switch the accessibility service off and on again, then repeat the check.`,
  },
};

export const adviceFor = (trial: Trial, verdict: Verdict) =>
  verdict === 'notTried'
    ? msg`The ghost noticed nothing in this step. Check again to try it.`
    : remedies[trial][verdict];

export const phoneName = ({ maker, model, androidVersion }: DeviceFacts) =>
  `${maker} ${model}, Android ${androidVersion}`;

/** It names the kind of phone, and nothing about its owner. */
export function reportText(i18n: I18n, facts: DeviceFacts, seen: Observations) {
  const { appVersion } = facts;
  return [
    i18n._(msg`Toddler Touch Lock ${appVersion}: phone check`),
    phoneName(facts),
    i18n._(facts.gestureNavigation ? msg`Gesture navigation` : msg`Button navigation`),
    '',
    ...trials.map(
      (trial) =>
        `${i18n._(trialNames[trial])}: ${i18n._(verdictName(trial, verdictOf(trial, seen)))}`,
    ),
  ].join('\n');
}

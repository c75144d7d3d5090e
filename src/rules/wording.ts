import type { I18n } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import type { WeeklyNotice } from '../ports/notifier';
import type { PresetId } from './moments';
import type { WeeklyNote } from './weeklyNotes';

export type NoteFigures = Pick<WeeklyNote, 'minutes' | 'taps' | 'calmEnds'>;

/** The words that the data layer is handed. It stores none of them. */
export interface Wording {
  defaultChildName: string;
  presetNames: Record<PresetId, string>;
  weeklyNotice: Omit<WeeklyNotice, 'at'>;
  noteText: (note: NoteFigures) => string;
}

function timeSentence(minutes: number, name: string | null) {
  if (minutes === 0) {
    return name === null
      ? msg`Less than a minute of screen time this week.`
      : msg`${name} had less than a minute of screen time this week.`;
  }
  return name === null
    ? msg`${plural(minutes, { one: '# minute', other: '# minutes' })} of screen time this week.`
    : msg`${name} had ${plural(minutes, { one: '# minute', other: '# minutes' })} of screen time this week.`;
}

/** A figure of nought is left out, so that the note never reads as a reproach. */
export function noteText(
  i18n: I18n,
  { minutes, taps, calmEnds }: NoteFigures,
  name: string | null,
) {
  const sentences = [timeSentence(minutes, name)];
  if (taps > 0) {
    sentences.push(msg`The ghost caught ${plural(taps, { one: '# tap', other: '# taps' })}.`);
  }
  if (calmEnds > 0) {
    sentences.push(
      msg`${plural(calmEnds, { one: '# screen time ended', other: '# screen times ended' })} calmly.`,
    );
  }
  return sentences.map((sentence) => i18n._(sentence)).join(' ');
}

export const wording = (i18n: I18n): Wording => ({
  defaultChildName: i18n._(msg`My child`),
  presetNames: {
    cartoon: i18n._(msg`Cartoon time`),
    car: i18n._(msg`In the car`),
    bedtime: i18n._(msg`Bedtime story`),
    call: i18n._(msg`Call`),
  },
  weeklyNotice: {
    title: i18n._(msg`Your weekly note is ready`),
    body: i18n._(msg`See how the week went.`),
    channelName: i18n._(msg`Weekly note`),
  },
  noteText: (note) => noteText(i18n, note, null),
});

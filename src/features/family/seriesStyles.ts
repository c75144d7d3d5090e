import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { SessionKind } from '../../rules/sessions';
import type { Colour } from '../../ui/theme';

interface SeriesStyle {
  name: MessageDescriptor;
  fill: Colour;
  outline: Colour;
  outlineStyle: 'solid' | 'dotted';
}

/** Filled, outlined and dotted, so that the series are distinguishable without colour. */
export const seriesStyles: Record<SessionKind, SeriesStyle> = {
  watching: { name: msg`Watching`, fill: 'action', outline: 'action', outlineStyle: 'solid' },
  call: { name: msg`Calls`, fill: 'mint', outline: 'onMint', outlineStyle: 'solid' },
  listening: {
    name: msg`Listening, screen dark`,
    fill: 'apricot',
    outline: 'onApricot',
    outlineStyle: 'dotted',
  },
};

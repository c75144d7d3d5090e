import { paint } from '../../../ui/art/paint';
import { fonts } from '../../../ui/theme';
import type { Block } from './block';
import { runsOf } from './runs';
import { wrap } from './wrap';

interface Style {
  size: number;
  bold?: boolean;
  colour?: string;
  centred?: boolean;
  /** It shrinks a little rather than take more lines than this. */
  lines?: number;
}

/** Nunito's capitals are this many ems tall. They are centred in their line. */
const CAP_HEIGHT = 0.705;

/** Pasted in with a name, one of these would turn the rest of its line round. */
const directionControls = /[\u202A-\u202E\u2066-\u2069]/g;

export function paragraph(text: string, width: number, style: Style): Block {
  const { bold = false, colour = paint.ink, centred = false } = style;
  const { size, lines } = wrap(text.replace(directionControls, ''), width, style.size, style.lines);
  const leading = size * (bold ? 1.2 : 1.3);
  const font = bold ? fonts.title : fonts.text;
  return {
    height: lines.length * leading,
    drawings: [],
    lettering: lines.flatMap((line, index) => {
      const y = (index + 0.5) * leading + (CAP_HEIGHT * size) / 2;
      return runsOf(line, size, width, centred).map((run) => ({ ...run, y, font, size, colour }));
    }),
    spoken: [text],
  };
}

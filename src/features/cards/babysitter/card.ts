import type { I18n } from '@lingui/core';
import { at, type Picture, scatter } from '../../../ui/art/drawing';
import { gesturePictures } from '../../../ui/art/gestures';
import { twinkle } from '../../../ui/art/ornaments';
import { paint } from '../../../ui/art/paint';
import { poses } from '../../../ui/art/poses';
import { box, disc, flat, oval } from '../../../ui/art/shapes';
import { palettes } from '../../../ui/palette';
import { drawn, gap, layers, levelled, moved, pictured, stack } from '../layout/block';
import { paragraph } from '../layout/paragraph';
import { card, INNER, MARGIN, signed, wash, WIDTH } from '../page';
import { notePictures, placePicture, unlockPicture } from './pictures';
import { type Guide, guideWords, type Instruction } from './words';

const GUTTER = 14;
const COLUMN = (INNER - GUTTER) / 2;
const SCALLOP = 30;

/** A violet band with a scalloped hem, like the ghost's own. */
function header({ greeting, title, reason }: ReturnType<typeof guideWords>) {
  const width = 208;
  const words = stack(
    gap(MARGIN),
    paragraph(greeting, INNER, { size: 14, bold: true, colour: paint.butter }),
    gap(4),
    paragraph(title, width, { size: 26, bold: true, colour: paint.white, lines: 2 }),
    gap(4),
    paragraph(reason, width, { size: 13, colour: paint.white }),
    gap(10),
  );
  const { height } = words;
  const hem = Array.from({ length: WIDTH / SCALLOP }, (_, index) =>
    oval((index + 0.5) * SCALLOP, height - 4, SCALLOP / 2 + 1, 12, flat(paint.violet)),
  );
  const band = drawn(
    height + 8,
    wash(height, paint.violet),
    ...hem,
    at(232, height - 116, poses.hello.drawing, 0.56),
    at(0, height, scatter(twinkle(), [240, -92, 0.6], [338, -108, 0.75], [344, -22, 0.45])),
  );
  return layers(band, moved(MARGIN, 0, words));
}

function step(number: number, picture: Picture, { title, detail }: Instruction) {
  const [badge, indent] = [22, 28];
  const heading = layers(
    levelled(
      drawn(badge, disc(badge / 2, badge / 2, badge / 2, flat(paint.violet))),
      paragraph(String(number), badge, {
        size: 14,
        bold: true,
        colour: paint.white,
        centred: true,
      }),
    ),
    moved(indent, 2, paragraph(title, COLUMN - indent, { size: 15, bold: true })),
  );
  return stack(
    pictured(picture, COLUMN),
    gap(10),
    heading,
    gap(4),
    paragraph(detail, COLUMN, { size: 13 }),
  );
}

function note(picture: Picture, side: number, width: number, { title, detail }: Instruction) {
  const indent = side + 12;
  const words = stack(
    paragraph(title, width - indent, { size: 15, bold: true }),
    gap(2),
    paragraph(detail, width - indent, { size: 13 }),
  );
  return levelled(pictured(picture, side), moved(indent, 0, words));
}

function emergencyPanel(instruction: Instruction) {
  const padding = 10;
  const content = note(gesturePictures.volumeDown, 88, INNER - 2 * padding, instruction);
  const height = content.height + 2 * padding;
  const panel = box(INNER / 2, height / 2, INNER, height, 24, flat(palettes.day.apricot));
  return levelled(drawn(height, panel), moved(padding, 0, content));
}

export function createBabysitterCard(i18n: I18n, guide: Guide) {
  const words = guideWords(i18n, guide);
  const layOutNote = (noteKey: keyof typeof notePictures) => {
    const instruction = words[noteKey];
    return instruction
      ? stack(gap(12), note(notePictures[noteKey], 42, INNER, instruction))
      : gap(0);
  };
  const body = stack(
    layers(
      step(1, placePicture(guide.position), words.find),
      moved(COLUMN + GUTTER, 0, step(2, unlockPicture(guide), words.unlock)),
    ),
    gap(2),
    // "Do the same again" refers to step 2, so `repeat` must precede `fallback`.
    layOutNote('repeat'),
    layOutNote('fallback'),
    gap(12),
    emergencyPanel(words.emergency),
    layOutNote('relock'),
  );
  return card('babysitter-card', guide.name, signed(stack(header(words), moved(MARGIN, 16, body))));
}

import { nightcap } from '../../src/ui/art/clothes';
import { at, type Drawing, group, pair, picture, scatter } from '../../src/ui/art/drawing';
import { faces, mouths } from '../../src/ui/art/face';
import { arms, curl, ghost } from '../../src/ui/art/figure';
import { handset } from '../../src/ui/art/handset';
import { heart, twinkle } from '../../src/ui/art/ornaments';
import { ghostWithPadlock, padlocks } from '../../src/ui/art/padlock';
import { paint } from '../../src/ui/art/paint';
import { poses } from '../../src/ui/art/poses';
import { box, disc, flat, inked, line, oval, shape } from '../../src/ui/art/shapes';
import { floating } from './animations/guard';
import { toPng, toStencil } from './render';
import { recolour } from './restyle';
import { car } from './stickers/props/outings';

// The violet padlock would sink into the icon's violet ground.
const goldPadlock = recolour(padlocks.shut, {
  [paint.violet]: paint.gold,
  [paint.gold]: paint.lilac,
  [paint.white]: paint.ink,
});

const whiteCurl = recolour(curl, { [paint.ink]: paint.white });

const emblem = (hat: Drawing) =>
  group(
    at(-2, -1, ghost({ face: faces.eager, hat, left: arms.up, right: arms.tucked }), 1, -6),
    at(49, 43, goldPadlock, 0.7, 8),
  );

/** The 66 dp circle that every launcher shows, out of 108, is 196 across here. */
const adaptive = (drawing: Drawing) => picture(320, 320, drawing);

/** Bold enough to survive at 24 dp. */
const plainFace = group(
  pair(oval(23, -15, 9.5, 12.5, flat(paint.ink))),
  at(0, 2, mouths.smile, 1.6),
);

const shortcut = (colour: string, ...parts: Drawing[]) =>
  toPng(picture(200, 200, disc(0, 0, 92, flat(colour)), ...parts), 192);

const television = group(
  line('M-20 -64 L0 -42 L22 -66 M-34 46 L-40 58 M34 46 L40 58', paint.ink, 6),
  box(0, 2, 124, 90, 20, inked(paint.violet, 5)),
  box(0, 2, 100, 66, 12, inked(paint.white)),
  shape('M-12 -17 L20 2 L-12 21 Z', inked(paint.red)),
);

export const iconFiles = async () => ({
  'icon.png': toPng(
    picture(
      216,
      216,
      box(0, 0, 216, 216, 0, flat(paint.violet)),
      scatter(twinkle(flat(paint.butter)), [-68, -66, 0.6], [70, -62, 0.9], [84, -34, 0.45]),
      at(3, 6, emblem(curl)),
    ),
    1024,
  ),
  'adaptive-foreground.png': toPng(adaptive(emblem(curl)), 1024),
  'adaptive-monochrome.png': await toStencil(adaptive(emblem(whiteCurl)), 1024),
  'splash.png': toPng(adaptive(emblem(curl)), 1024),
  'notification.png': await toStencil(
    picture(176, 176, at(0, 7, ghost({ face: plainFace, hat: at(0, 36, whiteCurl, 1.45) }))),
    96,
  ),
  'tile.png': await toStencil(
    picture(
      190,
      190,
      at(10, 0, ghostWithPadlock({ face: at(-4, -8, plainFace), hat: whiteCurl }, goldPadlock)),
    ),
    192,
  ),
  'widget.png': toPng(floating.at(0), 384),
  'widget-preview.png': toPng(
    picture(
      240,
      240,
      box(0, 0, 240, 240, 56, flat(paint.cream)),
      at(-100, -100, poses.unlocked.drawing),
    ),
    384,
  ),
  'shortcut-cartoon.png': shortcut(paint.butter, television),
  'shortcut-car.png': shortcut(
    paint.mint,
    at(-8, -14, ghost({ face: faces.joyful, left: arms.tucked }), 0.52),
    at(0, 6, car, 0.72),
  ),
  'shortcut-bedtime.png': shortcut(
    paint.night,
    at(4, 8, ghost({ face: faces.calm, hat: nightcap, left: arms.hold }), 0.78),
  ),
  'shortcut-call.png': shortcut(
    paint.apricot,
    at(-6, 0, handset(at(0, 6, ghost({ face: faces.eager, left: arms.tucked }), 0.54)), 0.88, -8),
    at(42, -36, heart(), 1, 14),
  ),
});

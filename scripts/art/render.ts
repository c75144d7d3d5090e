import { Resvg } from '@resvg/resvg-js';
import sharp from 'sharp';

import { type Drawing, type Picture, svgTransform } from '../../src/ui/art/drawing';
import { paint } from '../../src/ui/art/paint';
import { recolour } from './restyle';

function markup(drawing: Drawing): string {
  if ('path' in drawing) {
    const { path, fill = 'none', stroke } = drawing;
    const pen = stroke ? ` stroke="${stroke.colour}" stroke-width="${stroke.width}"` : '';
    return `<path d="${path}" fill="${fill}"${pen}/>`;
  }
  const parts = drawing.parts.map(markup).join('');
  return `<g transform="${svgTransform(drawing)}" opacity="${drawing.opacity}">${parts}</g>`;
}

const toSvg = ({ width, height, drawing }: Picture) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" ` +
  `stroke-linecap="round" stroke-linejoin="round">${markup(drawing)}</svg>`;

export const toPng = (picture: Picture, width: number) =>
  new Resvg(toSvg(picture), {
    fitTo: { mode: 'width', value: width },
    font: { loadSystemFonts: false },
  })
    .render()
    .asPng();

/** White, with holes where the picture is inked, for the square icons that Android tints. */
export async function toStencil(picture: Picture, width: number) {
  const drawing = recolour(picture.drawing, { [paint.ink]: 'black' }, 'white');
  const alpha = await sharp(toPng({ ...picture, drawing }, width))
    .flatten()
    .toColourspace('b-w')
    .toBuffer();
  return sharp({ create: { width, height: width, channels: 3, background: 'white' } })
    .joinChannel(alpha)
    .png()
    .toBuffer();
}

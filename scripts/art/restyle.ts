import { type Drawing, group, type Shape } from '../../src/ui/art/drawing';
import { paint } from '../../src/ui/art/paint';

function restyle(
  drawing: Drawing,
  change: (shape: Shape, scale: number) => Shape,
  scale = 1,
): Drawing {
  if ('path' in drawing) return change(drawing, scale);
  const inner = scale * Math.abs(drawing.scaleX);
  return { ...drawing, parts: drawing.parts.map((part) => restyle(part, change, inner)) };
}

/** The drawing's silhouette in white, grown by a margin. Behind it, it parts it from any ground. */
export const halo = (drawing: Drawing, margin: number) =>
  restyle(drawing, ({ path, fill, stroke }, scale) => ({
    path,
    fill: fill && paint.white,
    stroke: { colour: paint.white, width: (stroke?.width ?? 0) + (2 * margin) / scale },
  }));

export const withHalo = (drawing: Drawing, margin: number) => group(halo(drawing, margin), drawing);

export const embolden = (drawing: Drawing, factor: number) =>
  restyle(drawing, ({ stroke, ...shape }) => ({
    ...shape,
    stroke: stroke && { ...stroke, width: stroke.width * factor },
  }));

export const recolour = (drawing: Drawing, swaps: Record<string, string>, others?: string) => {
  const swap = (colour: string) => swaps[colour] ?? others ?? colour;
  return restyle(drawing, ({ path, fill, stroke }) => ({
    path,
    fill: fill && swap(fill),
    stroke: stroke && { ...stroke, colour: swap(stroke.colour) },
  }));
};

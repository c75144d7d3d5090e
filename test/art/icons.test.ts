import { paintedPixels } from './assets';

it.each(['adaptive-foreground', 'adaptive-monochrome'])(
  '%s stays inside the circle that no launcher crops',
  async (name) => {
    const safeRadius = (1024 * 33) / 108;
    const pixels = await paintedPixels(`icons/${name}.png`);
    expect(pixels.length).toBeGreaterThan(0);
    expect(pixels.find(({ x, y }) => x * x + y * y > safeRadius ** 2)).toBeUndefined();
  },
);

it.each(['notification', 'tile', 'adaptive-monochrome'])(
  '%s is drawn in transparency alone, since Android tints it',
  async (name) => {
    const pixels = await paintedPixels(`icons/${name}.png`);
    expect(pixels.length).toBeGreaterThan(0);
    expect(pixels.find(({ isWhite }) => !isWhite)).toBeUndefined();
  },
);

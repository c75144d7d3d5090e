interface Point {
  x: number;
  y: number;
}

interface Vertex extends Point {
  /** The Bézier handles on either side of it. */
  before: Point;
  after: Point;
}

const twoThirds = (from: Point, to: Point) => ({
  x: (from.x + 2 * to.x) / 3,
  y: (from.y + 2 * to.y) / 3,
});

function pointsOf(command: string) {
  const pairs = command.slice(1).matchAll(/(\S+) (\S+)/g);
  return [...pairs].map(([, x, y]) => ({ x: Number(x), y: Number(y) }));
}

function verticesOf(contour: string) {
  const vertices: Vertex[] = [];
  for (const command of contour.match(/[MLQC][^MLQCZ]*/g) ?? []) {
    const points = pointsOf(command);
    const end = points.pop();
    if (!end) throw new Error(`A path command has no point: ${contour}`);
    const vertex = { ...end, before: end, after: end };
    const previous = vertices.at(-1);
    const [first, second] = points;
    if (previous && first) {
      previous.after = second ? first : twoThirds(previous, first);
      vertex.before = second ?? twoThirds(end, first);
    }
    vertices.push(vertex);
  }
  return vertices;
}

/** Each unbroken line of an SVG path, as six numbers a vertex so that it can be interpolated. */
export function contours(path: string) {
  if (/[^MLQCZ\d\s.e-]/.test(path)) {
    throw new Error(`Only absolute M, L, Q, C and Z, parted by spaces, can be animated: ${path}`);
  }
  return path.split(/(?=M)/).map((contour) => ({
    closed: contour.includes('Z'),
    numbers: verticesOf(contour).flatMap(({ x, y, before, after }) => [
      ...[x, y],
      ...[before.x - x, before.y - y],
      ...[after.x - x, after.y - y],
    ]),
  }));
}

export function bezier(numbers: number[], closed: boolean) {
  const column = (offset: number) =>
    Array.from({ length: numbers.length / 6 }, (_, i) =>
      numbers.slice(6 * i + offset, 6 * i + offset + 2),
    );
  return { c: closed, v: column(0), i: column(2), o: column(4) };
}

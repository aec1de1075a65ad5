export interface Arc {
  /** Fractions of a full turn, clockwise from the top. */
  start: number;
  end: number;
}

/** Divides a full turn among `segments` in proportion to their values. */
export function getArcs<T extends { value: number }>(segments: readonly T[]): (T & Arc)[] {
  const total = segments.reduce((sum, segment) => sum + segment.value, 0);
  let end = 0;
  return segments.map((segment) => {
    const start = end;
    end += segment.value / total;
    return { ...segment, start, end };
  });
}

/** Returns the arc in the direction of a point, unless the point is in the hole of the donut. */
export function findArcAt<T extends Arc>(
  arcs: readonly T[],
  point: { x: number; y: number },
  size: number,
): T | undefined {
  const x = point.x - size / 2;
  const y = point.y - size / 2;
  if (Math.hypot(x, y) < size / 4) return undefined;
  const turn = (Math.atan2(x, -y) / (2 * Math.PI) + 1) % 1;
  return arcs.find((arc) => turn >= arc.start && turn < arc.end);
}

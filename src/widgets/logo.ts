const RADIUS = 39;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const STROKE_WIDTH = 22;
const GAP_LENGTH = 3.5;
/** Start and end as fractions of the ring, clockwise from the top. */
const FREE_ARC = [0, 0.3] as const;
const BUSY_ARCS = [
  [0.3, 0.56],
  [0.56, 0.7],
  [0.7, 1],
] as const;

function getArcSvg([start, end]: readonly [number, number], color: string, opacity: number) {
  const length = (end - start) * CIRCUMFERENCE - GAP_LENGTH;
  const startAngle = (start + GAP_LENGTH / 2 / CIRCUMFERENCE) * 360 - 90;
  return `<circle cx="50" cy="50" r="${RADIUS}" fill="none" stroke="${color}"
    stroke-opacity="${opacity}" stroke-width="${STROKE_WIDTH}"
    stroke-dasharray="${length} ${CIRCUMFERENCE}" transform="rotate(${startAngle} 50 50)"/>`;
}

/** Returns a donut chart with one arc in `freeColor`, as an SVG document. */
export function getLogoSvg(freeColor: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    ${BUSY_ARCS.map((arc) => getArcSvg(arc, '#FFFFFF', 0.32)).join('')}
    ${getArcSvg(FREE_ARC, freeColor, 1)}
  </svg>`;
}

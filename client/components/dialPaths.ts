// SVG path data for dials whose centre is the origin. Angles are clockwise from the top.

function calculateDialPoint(degrees: number, radius: number): { x: number; y: number } {
  const radians = (degrees * Math.PI) / 180;
  return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians) };
}

function formatPoint(degrees: number, radius: number): string {
  const { x, y } = calculateDialPoint(degrees, radius);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

export function createRadialPath(
  degrees: number,
  innerRadius: number,
  outerRadius: number,
): string {
  return `M${formatPoint(degrees, innerRadius)}L${formatPoint(degrees, outerRadius)}`;
}

/** All ticks are one path, because each SVG element is a native view. */
export function createTicksPath(
  stepDegrees: number,
  innerRadius: number,
  outerRadius: number,
): string {
  return Array.from({ length: 360 / stepDegrees }, (_, index) =>
    createRadialPath(index * stepDegrees, innerRadius, outerRadius),
  ).join('');
}

/** The arc runs clockwise. */
export function createArcPath(startDegrees: number, endDegrees: number, radius: number): string {
  const isOverHalfCircle = calculateDialPoint(endDegrees - startDegrees, radius).x < 0;
  return `M${formatPoint(startDegrees, radius)}A${radius} ${radius} 0 ${Number(isOverHalfCircle)} 1 ${formatPoint(endDegrees, radius)}`;
}

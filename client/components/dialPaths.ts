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

// SVG draws nothing for an arc that ends at its start point.
const MAX_SWEEP_DEGREES = 359.5;

/** The arc runs clockwise, and is a full circle for sweepDegrees of 360 or more. */
export function createArcPath(startDegrees: number, sweepDegrees: number, radius: number): string {
  const endDegrees = startDegrees + Math.min(sweepDegrees, MAX_SWEEP_DEGREES);
  const largeArcFlag = sweepDegrees > 180 ? 1 : 0;
  return `M${formatPoint(startDegrees, radius)}A${radius} ${radius} 0 ${largeArcFlag} 1 ${formatPoint(endDegrees, radius)}`;
}

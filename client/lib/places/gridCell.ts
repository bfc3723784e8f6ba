import type { Coordinates } from '@/lib/coordinates';

// The grid has a cell for each 0.01° (at most 1.1 km), numbered row by row from 90° S, 180° W.
const CELLS_PER_DEGREE = 100;
const MIN_LATITUDE = -90;
const MIN_LONGITUDE = -180;
const COLUMN_COUNT = 360 * CELLS_PER_DEGREE + 1;

/** The result is a 32-bit integer, which takes a quarter of the space of two decimal numbers. */
export function calculateCellIndex({ latitude, longitude }: Coordinates): number {
  const row = Math.round((latitude - MIN_LATITUDE) * CELLS_PER_DEGREE);
  const column = Math.round((longitude - MIN_LONGITUDE) * CELLS_PER_DEGREE);
  return row * COLUMN_COUNT + column;
}

export function calculateCellCoordinates(cellIndex: number): Coordinates {
  const row = Math.floor(cellIndex / COLUMN_COUNT);
  const column = cellIndex % COLUMN_COUNT;
  return {
    latitude: (row + MIN_LATITUDE * CELLS_PER_DEGREE) / CELLS_PER_DEGREE,
    longitude: (column + MIN_LONGITUDE * CELLS_PER_DEGREE) / CELLS_PER_DEGREE,
  };
}

/** A position in decimal degrees; north and east are positive. */
export interface Coordinates {
  latitude: number;
  longitude: number;
}

export type TextPart = string | false | null | undefined;

/** Joins the parts that are present into one accessibility label. */
export function joinLabel(parts: TextPart[]): string {
  return parts.filter(Boolean).join(', ');
}

export function joinRange(start: string, end: string): string {
  return start === end ? start : `${start} – ${end}`;
}

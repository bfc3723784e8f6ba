const validTimezones = new Set<string>();

/** Remembers the valid names, because creating an Intl.DateTimeFormat is slow. */
export function isIanaTimezone(timezone: string): boolean {
  if (validTimezones.has(timezone)) return true;
  // Newer engines also accept an offset such as "+01:00".
  if (!/^[a-z]/i.test(timezone)) return false;
  try {
    Intl.DateTimeFormat('en-US', { timeZone: timezone });
  } catch {
    return false;
  }
  validTimezones.add(timezone);
  return true;
}

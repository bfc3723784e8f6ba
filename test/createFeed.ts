/** Each record is a list of content lines. */
export function createFeed(...records: string[][]) {
  const lines = records.flatMap((record) => ['BEGIN:VEVENT', ...record, 'END:VEVENT']);
  return ['BEGIN:VCALENDAR', ...lines, 'END:VCALENDAR', ''].join('\r\n');
}

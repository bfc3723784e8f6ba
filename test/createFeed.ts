/** Each record is a list of content lines. */
export function createFeed(...records: string[][]) {
  const lines = records.flatMap((record) => ['BEGIN:VEVENT', ...record, 'END:VEVENT']);
  return ['BEGIN:VCALENDAR', ...lines, 'END:VCALENDAR', ''].join('\r\n');
}

/** Three daily series in Ramadan 1448 and a class: over 100 events in the 90 days from 2027-01-07. */
export const RAMADAN_FEED = createFeed(
  ['UID:a', 'SUMMARY:Recitation', 'DTSTART:20270208T160000', 'RRULE:FREQ=DAILY;COUNT=29'],
  ['UID:b', 'SUMMARY:Iftar', 'DTSTART:20270208T180000', 'RRULE:FREQ=DAILY;COUNT=29'],
  ['UID:c', 'SUMMARY:Tarawih', 'DTSTART:20270207T200000', 'RRULE:FREQ=DAILY;COUNT=29'],
  ['UID:d', 'SUMMARY:Class', 'DTSTART:20270109T100000', 'RRULE:FREQ=WEEKLY;BYDAY=SA,SU'],
  ['UID:e', 'SUMMARY:Eid prayer', 'DTSTART:20270309T073000'],
);

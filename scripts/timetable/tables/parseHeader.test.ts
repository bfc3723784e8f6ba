import { parseHeader } from './parseHeader';

test.each([
  ['Akšam (iftar)', 'maghrib'],
  ['ZOHR BEGINNING', 'dhuhr'],
  ['İKİNDİ', 'asr'],
  ['YATSI', 'isha'],
  ['‘Ishā', 'isha'],
  ["Heure de l'Icha", 'isha'],
  ['Jumu’ah', 'juma'],
  ['أذان الْعَصْر', 'asr'],
  ['\ufe8d\ufedf\ufecc\ufebc\ufeae', 'asr'],
  ['Nachmittagsgebet', 'asr'],
  ['Juma / Dhuhr', 'dhuhr'],
  ['Imsaku', undefined],
])('the header "%s" names %s', (text, expectedTime) => {
  expect(parseHeader(text).name?.time).toBe(expectedTime);
});

test('a header with two names of dawn has the better rank', () => {
  expect(parseHeader('sabah_fajr').name).toMatchObject({ time: 'fajr', rank: 1 });
});

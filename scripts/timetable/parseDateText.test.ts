import { parseDateText } from './parseDateText';

test.each([
  '2027-02-09',
  '2027-02-09 00:00:00',
  '9.2.2027',
  '9. 2. 2027.',
  '09/02/2027',
  '09-02-2027',
  '09.02.27',
  '9-Feb-27',
  'February 9th, 2027',
  '09 Şubat 2027 Salı',
  'mar. 9 févr. 2027',
  '9 févr. 2027 mar.',
  'utorak, 9. februara 2027.',
  '٩ شباط ٢٠٢٧',
])('parseDateText reads "%s" as 9 February 2027', (text) => {
  expect(parseDateText(text)).toEqual({ year: 2027, month: 2, day: 9 });
});

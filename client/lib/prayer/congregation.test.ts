import { createTestConfig } from '@test/createTestConfig';

import { listJumaTimes } from './congregation';

const config = createTestConfig({
  jumaTime: '12:30',
  jumaTimeDst: '13:30',
  additionalJumaTimes: [{ time: '13:15', dstTime: '14:30' }, { time: '15:30' }],
});

test('listJumaTimes uses each time in winter', () => {
  expect(listJumaTimes(config, '2027-03-26')).toEqual([
    new Date('2027-03-26T12:30:00+01:00'),
    new Date('2027-03-26T13:15:00+01:00'),
    new Date('2027-03-26T15:30:00+01:00'),
  ]);
});

test('listJumaTimes uses dstTime in summer where a sitting has one', () => {
  expect(listJumaTimes(config, '2027-04-02')).toEqual([
    new Date('2027-04-02T13:30:00+02:00'),
    new Date('2027-04-02T14:30:00+02:00'),
    new Date('2027-04-02T15:30:00+02:00'),
  ]);
});

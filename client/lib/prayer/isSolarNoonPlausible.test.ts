import { isSolarNoonPlausible } from './isSolarNoonPlausible';

describe('isSolarNoonPlausible', () => {
  it.each([
    ['Berlin', 52.52, 13.405, 'Europe/Berlin', true],
    ['Kashgar on Beijing time', 39.47, 75.99, 'Asia/Shanghai', true],
    ['Apia, a day ahead of its solar time', -13.83, -171.76, 'Pacific/Apia', true],
    ['Longyearbyen in the polar night', 78.22, 15.63, 'Europe/Oslo', true],
    ['Sarajevo with swapped coordinates', 18.41, 43.86, 'Europe/Sarajevo', false],
    ['Chicago without the minus sign', 41.88, 87.63, 'America/Chicago', false],
    ['New York on Berlin time', 40.71, -74.01, 'Europe/Berlin', false],
  ])('%s', (_name, latitude, longitude, timezone, expected) => {
    expect(isSolarNoonPlausible({ latitude, longitude, timezone }, '2027-01-15')).toBe(expected);
  });

  // The equation of time is 0 on 15 April, so noon in UTC is 12:00 less 4 minutes per degree east.
  it.each([
    ['10:29', 22.75, false],
    ['10:30', 22.5, true],
    ['15:30', -52.5, true],
    ['15:31', -52.75, false],
  ])('with solar noon at %s', (_time, longitude, expected) => {
    const location = { latitude: 0, longitude, timezone: 'UTC' };

    expect(isSolarNoonPlausible(location, '2027-04-15')).toBe(expected);
  });
});

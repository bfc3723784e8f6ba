/** Replaces each value that the test config shares with the sample config. */
export const RELEASE_FIELDS = {
  latitude: 52.4993,
  longitude: 13.4187,
  calendarId: 'events@mosque.test',
  donateUrl: 'https://mosque.test/donate',
  joinUrl: 'https://mosque.test/join',
  contactPhone: '+49 30 23125001',
  contactEmail: 'info@mosque.test',
};

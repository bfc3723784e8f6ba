import type { PostalLookup } from '@/services/PostalLookup';

const COUNTRY_NAMES = {
  DE: { de: 'Deutschland', en: 'Germany', bs: 'Njemačka', ar: 'ألمانيا' },
  CH: { de: 'Schweiz', en: 'Switzerland', bs: 'Švicarska', ar: 'سويسرا' },
  BA: {
    de: 'Bosnien und Herzegowina',
    en: 'Bosnia & Herzegovina',
    bs: 'Bosna i Hercegovina',
    ar: 'البوسنة والهرسك',
  },
};

const PLACES = (
  [
    { country: 'DE', postalCode: '10115', name: 'Berlin', latitude: 52.532, longitude: 13.384 },
    { country: 'DE', postalCode: '01067', name: 'Dresden', latitude: 51.06, longitude: 13.721 },
    { country: 'CH', postalCode: '3011', name: 'Bern', latitude: 46.948, longitude: 7.447 },
    {
      country: 'BA',
      postalCode: undefined,
      name: 'Sarajevo',
      latitude: 43.8563,
      longitude: 18.4131,
    },
  ] as const
).map((place) => ({ ...place, countryName: COUNTRY_NAMES[place.country] }));

export function createFakePostalLookup(): PostalLookup {
  return {
    findPostalCode: async (country, postalCode) =>
      PLACES.find((place) => place.country === country && place.postalCode === postalCode) ?? null,
    findTowns: async (query) =>
      PLACES.filter(({ name }) => name.startsWith(query)).map((place) => ({
        place,
        isExact: place.name === query,
      })),
    findNearestTown: async ({ latitude }) =>
      PLACES.find((place) => Math.abs(place.latitude - latitude) < 0.1) ?? null,
  };
}

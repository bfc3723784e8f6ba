import type { PostalLookup } from '@/services/PostalLookup';

const PLACES = [
  { country: 'DE', postalCode: '10115', name: 'Berlin', latitude: 52.532, longitude: 13.384 },
  { country: 'DE', postalCode: '01067', name: 'Dresden', latitude: 51.06, longitude: 13.721 },
  { country: 'CH', postalCode: '3011', name: 'Bern', latitude: 46.948, longitude: 7.447 },
  { country: 'BA', name: 'Sarajevo', latitude: 43.8563, longitude: 18.4131 },
];

export function createFakePostalLookup(): PostalLookup {
  return {
    findPostalCode: async (country, postalCode) =>
      PLACES.find((place) => place.country === country && place.postalCode === postalCode) ?? null,
    findTowns: async (query) => PLACES.filter(({ name }) => name.startsWith(query)),
    findNearestTown: async ({ latitude }) =>
      PLACES.find((place) => Math.abs(place.latitude - latitude) < 0.1) ?? null,
  };
}

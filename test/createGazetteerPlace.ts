import type { GazetteerPlace } from '../scripts/postal/gazetteer';

export function createGazetteerPlace(fields: Partial<GazetteerPlace>): GazetteerPlace {
  return {
    name: 'Linz',
    alternateNames: [],
    country: 'AT',
    region: '',
    latitude: 48.3,
    longitude: 14.29,
    population: 500,
    timezone: 'Europe/Vienna',
    isCapital: false,
    isDistrict: false,
    ...fields,
  };
}

import type { MosqueConfig } from '@/lib/config/MosqueConfig';
import { parseMosqueConfig } from '@/lib/config/parseMosqueConfig';

import sampleJson from './sampleMosques/sample.json';
import stuttgartJson from './sampleMosques/stuttgart.json';
import mosqueJson from '../config/mosque.json';
import timetableJson from '../config/timetable.json';

/** Returns the files of config/, unless the query parameter mosque names a sample. */
export function selectPreviewConfig(mosque: string | null): MosqueConfig {
  switch (mosque) {
    case null:
      return parseMosqueConfig(mosqueJson, timetableJson);
    case 'sample':
      return parseMosqueConfig(sampleJson);
    case 'stuttgart':
      return parseMosqueConfig(stuttgartJson);
    default:
      throw new Error(`mosque must be "sample" or "stuttgart", received "${mosque}"`);
  }
}

import { z } from 'zod/v3';

import { isRecord } from '@/lib/collections';

export interface StorageFormat<Data> {
  key: string;
  version: number;
  schema: z.ZodType<Data>;
  defaultData: Data;
  /** Returns the valid part of data that failed schema. Without it, defaultData is used. */
  recoverData?: (data: unknown) => Data;
}

export function createChoiceSchema<Value>(values: readonly Value[]): z.ZodType<Value> {
  return z.custom<Value>((value) => values.includes(value));
}

/** Returns defaultData, overlaid with each entry of data that schema accepts. */
export function recoverValidEntries<Data extends object>(
  schema: z.ZodType<Data>,
  defaultData: Data,
  data: unknown,
): Data {
  const validEntries = Object.entries(isRecord(data) ? data : {}).filter(
    ([key, value]) => schema.safeParse({ ...defaultData, [key]: value }).success,
  );
  return schema.parse({ ...defaultData, ...Object.fromEntries(validEntries) });
}

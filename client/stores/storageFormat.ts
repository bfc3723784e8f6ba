import { z } from 'zod/v3';

import { isRecord } from '@/lib/collections';

/** Converts data to the next format version. data is not validated yet. */
type Migration = (data: Record<string, unknown>) => Record<string, unknown>;

export interface StorageFormat<Data> {
  key: string;
  /** The first converts version 1 to 2. A released migration is never changed or removed. */
  migrations: Migration[];
  schema: z.ZodType<Data>;
  defaultData: Data;
  /** Returns the valid part of data that failed schema. Without it, defaultData is used. */
  recoverData?: (data: unknown) => Data;
}

/** A value as it is stored on the phone and in a backup file. */
export interface Envelope {
  version: number;
  data?: unknown;
}

type ParsedEnvelope<Data> =
  { status: 'valid' | 'recovered'; data: Data } | { status: 'newerVersion' };

const envelopeSchema = z
  .object({ version: z.number().int().min(1).catch(1), data: z.unknown() })
  .catch({ version: 1 });

function getFormatVersion({ migrations }: StorageFormat<unknown>): number {
  return migrations.length + 1;
}

export function createEnvelope<Data>(format: StorageFormat<Data>, data: Data): Envelope {
  return { version: getFormatVersion(format), data };
}

/** Migrates the data of json to the current version, then validates it. */
export function parseEnvelope<Data>(
  format: StorageFormat<Data>,
  json: unknown,
): ParsedEnvelope<Data> {
  const envelope = envelopeSchema.parse(json);
  if (envelope.version > getFormatVersion(format)) return { status: 'newerVersion' };

  let { data } = envelope;
  for (const migrateData of format.migrations.slice(envelope.version - 1)) {
    if (isRecord(data)) data = migrateData(data);
  }

  const result = format.schema.safeParse(data);
  return result.success
    ? { status: 'valid', data: result.data }
    : { status: 'recovered', data: format.recoverData?.(data) ?? format.defaultData };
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

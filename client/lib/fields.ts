import { z } from 'zod/v3';

import { CLOCK_TIME_PATTERN } from '@/lib/time/clockTime';
import { isIsoDate, type IsoDate } from '@/lib/time/isoDate';

/** Wraps schema so that each of its failures is reported as "must be <requirement>". */
export function createField<Value>(
  schema: z.ZodType<Value>,
  requirement: string,
): z.ZodType<Value> {
  return z.custom<Value>((value) => schema.safeParse(value).success, `must be ${requirement}`);
}

export function createDegreesField(min: number, max: number): z.ZodType<number> {
  return createField(z.number().min(min).max(max), `a number of degrees from ${min} to ${max}`);
}

export const textField = createField(z.string().regex(/\S/), 'a non-empty string');

export const clockTimeField = createField(
  z.string().regex(CLOCK_TIME_PATTERN),
  'a 24-hour time as "HH:mm"',
);

export const isoDateField = z.custom<IsoDate>(
  (value) => typeof value === 'string' && isIsoDate(value),
  'must be a date as "YYYY-MM-DD"',
);

export const httpsUrlField = createField(
  z.string().regex(/^https:\/\/[^\s/?#]+\.[^\s/?#]+([/?#]\S*)?$/),
  'an https URL',
);

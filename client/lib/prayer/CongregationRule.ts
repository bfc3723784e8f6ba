import { z } from 'zod/v3';

import { clockTimeField, createField } from '@/lib/fields';
import type { ClockTime } from '@/lib/time/clockTime';

/** A number is the minutes after the prayer's start; beforeSunrise is in minutes too. */
export type CongregationRule =
  number | ClockTime | { time: ClockTime; dstTime?: ClockTime } | { beforeSunrise: number };

const MAX_MINUTES = 180;
const REQUIREMENT = `the minutes after the start (0 to ${MAX_MINUTES}), a 24-hour time as "HH:mm", or { "time": "HH:mm", "dstTime": "HH:mm" }`;

export const congregationRuleField = createField<CongregationRule>(
  z.union([
    z.number().int().min(0).max(MAX_MINUTES),
    clockTimeField,
    z.strictObject({ time: clockTimeField, dstTime: clockTimeField.optional() }),
  ]),
  REQUIREMENT,
);

export const fajrRuleField = createField<CongregationRule>(
  z.union([
    congregationRuleField,
    z.strictObject({ beforeSunrise: z.number().int().min(1).max(MAX_MINUTES) }),
  ]),
  `{ "beforeSunrise": minutes (1 to ${MAX_MINUTES}) }, ${REQUIREMENT}`,
);

import { z } from 'zod/v3';

import { createRecord } from '@/lib/collections';
import {
  clockTimeField,
  createDegreesField,
  createField,
  httpsUrlField,
  isoDateField,
  textField,
} from '@/lib/fields';
import { findMonthStartViolation } from '@/lib/hijri/monthStarts';
import { CALCULATION_METHODS, PRESET_ANGLES } from '@/lib/prayer/calculationMethods';
import { congregationRuleField, fajrRuleField } from '@/lib/prayer/CongregationRule';
import { OBLIGATORY_PRAYERS, PRAYER_KEYS } from '@/lib/prayer/prayerKeys';
import { isValidTimezone } from '@/lib/time/timezone';

const angleField = createDegreesField(10, 21);

const latitudeField = createField(
  z.number().min(-90).max(90),
  'a number of degrees from -90 to 90, not swapped with longitude',
);

// config:check also validates the number itself, with a library that the app does not bundle.
const phoneField = createField(
  z.string().regex(/^[\s(]*\+?[\d\s()./\u2010-\u2015-]{5,}$/),
  'a phone number such as "+49 30 1234567"',
);

// Abbreviations such as EST are valid zone names, but they do not follow a city's DST.
const timezoneField = createField(
  z
    .string()
    .regex(/\/|^UTC$/)
    .refine(isValidTimezone),
  'an IANA timezone such as "Europe/Berlin", not an offset or an abbreviation',
);

const offsetField = createField(
  z.number().int().min(-120).max(120),
  'a whole number of minutes from -120 to 120',
);

const iqamaRulesSchema = z
  .strictObject({
    ...createRecord(OBLIGATORY_PRAYERS, () => congregationRuleField.optional()),
    fajr: fajrRuleField.optional(),
  })
  .default({});

const hijriMonthStartsSchema = z
  .record(
    createField(
      z.string().regex(/^1[45]\d\d-(0[1-9]|1[0-2])$/),
      'keyed by a Hijri month such as "1448-09"',
    ),
    isoDateField,
  )
  .superRefine((announcedStarts, context) => {
    for (const [hijriMonth, date] of Object.entries(announcedStarts)) {
      const message = findMonthStartViolation(announcedStarts, hijriMonth, date);
      if (message) context.addIssue({ code: 'custom', path: [hijriMonth], message });
    }
  });

const bankAccountSchema = z.strictObject({
  holder: textField,
  iban: textField,
  bic: textField.optional(),
  reference: textField.optional(),
});
export type BankAccount = z.infer<typeof bankAccountSchema>;

export const mosqueSchema = z
  .strictObject({
    name: textField,
    shortName: textField.optional(),
    city: textField,
    address: textField,
    latitude: latitudeField,
    longitude: createDegreesField(-180, 180),
    timezone: timezoneField,

    calcMethod: createField(
      z.enum(CALCULATION_METHODS),
      `one of ${CALCULATION_METHODS.join(', ')}`,
    ),
    fajrAngle: angleField.optional(),
    ishaAngle: angleField.optional(),
    asrFactor: createField(z.union([z.literal(1), z.literal(2)]), '1 or 2'),
    highLatitudeRule: createField(
      z.enum(['whenUnreachable', 'always']),
      '"whenUnreachable" or "always"',
    ).default('whenUnreachable'),
    offsets: z.strictObject(createRecord(PRAYER_KEYS, () => offsetField.default(0))).default({}),
    hijriMonthStarts: hijriMonthStartsSchema.default({}),

    iqamaRules: iqamaRulesSchema,
    ramadanIqamaRules: iqamaRulesSchema,
    jumaTime: congregationRuleField,
    jumaTimeDst: clockTimeField.optional(),
    additionalJumaTimes: z.array(congregationRuleField).default([]),

    calendarId: createField(
      z.string().regex(/^[^\s/@]+@[\w-]+(\.[\w-]+)+$/),
      'a Google Calendar ID such as "abc123@group.calendar.google.com"',
    ),
    donateUrl: httpsUrlField,
    joinUrl: httpsUrlField,
    contactPhone: phoneField,
    contactEmail: createField(z.string().email(), 'an e-mail address'),
    contactMessagingUrl: httpsUrlField.optional(),
    imprintUrl: httpsUrlField.optional(),
    privacyUrl: httpsUrlField.optional(),
    bankAccount: bankAccountSchema.optional(),
  })
  .refine(
    ({ jumaTime, jumaTimeDst }) => jumaTimeDst === undefined || typeof jumaTime === 'string',
    {
      path: ['jumaTimeDst'],
      message: 'must be omitted unless jumaTime is a time as "HH:mm"',
    },
  )
  .transform(({ jumaTime, jumaTimeDst, additionalJumaTimes, ...fields }, context) => {
    function resolveAngle(key: 'fajrAngle' | 'ishaAngle'): number {
      const angle = fields[key] ?? PRESET_ANGLES[fields.calcMethod]?.[key];
      if (angle !== undefined) return angle;
      context.addIssue({
        code: 'custom',
        path: [key],
        message: 'must be set when calcMethod is "Custom"',
      });
      return z.NEVER;
    }
    const firstJumaRule =
      typeof jumaTime === 'string' && jumaTimeDst
        ? { time: jumaTime, dstTime: jumaTimeDst }
        : jumaTime;

    return {
      ...fields,
      shortName: fields.shortName ?? fields.name,
      jumaRules: [firstJumaRule, ...additionalJumaTimes],
      fajrAngle: resolveAngle('fajrAngle'),
      ishaAngle: resolveAngle('ishaAngle'),
    };
  });

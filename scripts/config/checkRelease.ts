import type { MosqueConfig } from '@/lib/config/MosqueConfig';
import { MOSQUE_FILE_NAME } from '@/lib/config/parseMosqueConfig';
import { formatDialNumber } from '@/lib/formatDialNumber';
import { InputError } from '@/lib/InputError';

import { APP_FILE_NAME, type AppIdentity } from './loadAppIdentity';

const SAMPLE_DIAL_NUMBER = '+493023125000';

// Matched against values from which whitespace and hyphens are removed.
const SAMPLE_VALUE_PATTERNS = [
  /\bexample\.(org|com|net)\b/i,
  /^MoscheeamPark/,
  /^Musterstraße/,
  /^52\.52,13\.405$/,
  /^DE89370400440532013000$/i,
  /^org\.munara\.app$/i,
];

const LEGAL_LINK_REASONS = [
  { field: 'imprintUrl', reason: 'German law requires an app to name its provider' },
  { field: 'privacyUrl', reason: 'Both stores require a published privacy statement' },
] as const;

function isSampleValue(value: unknown): boolean {
  if (typeof value !== 'string') return false;
  return (
    formatDialNumber(value) === SAMPLE_DIAL_NUMBER ||
    SAMPLE_VALUE_PATTERNS.some((pattern) => pattern.test(value.replace(/[\s-]/g, '')))
  );
}

function listSampleValueErrors(fileName: string, fields: Record<string, unknown>): string[] {
  return Object.entries(fields)
    .filter(([, value]) => isSampleValue(value))
    .map(
      ([field, value]) =>
        `${fileName}: ${field} must not be a sample value in a release, received "${value}"`,
    );
}

/** Throws an InputError that lists each field that still has a value of the sample. */
export function checkRelease(config: MosqueConfig, { ios, android }: AppIdentity): void {
  const errors = [
    ...listSampleValueErrors(MOSQUE_FILE_NAME, {
      ...config,
      // An absent shortName defaults to name.
      shortName: config.shortName === config.name ? undefined : config.shortName,
      'latitude, longitude': `${config.latitude}, ${config.longitude}`,
      'bankAccount.holder': config.bankAccount?.holder,
      'bankAccount.iban': config.bankAccount?.iban,
    }),
    ...listSampleValueErrors(APP_FILE_NAME, {
      'expo.ios.bundleIdentifier': ios.bundleIdentifier,
      'expo.android.package': android.package,
    }),
  ];
  if (errors.length > 0) throw new InputError(errors.join('\n'));
}

export function listReleaseNotes(config: MosqueConfig, { name }: AppIdentity): string[] {
  return [
    `The app's name on the home screen is "${name}".`,
    ...LEGAL_LINK_REASONS.filter(({ field }) => config[field] === undefined).map(
      ({ field, reason }) => `Warning: ${field} is missing. ${reason}.`,
    ),
  ];
}

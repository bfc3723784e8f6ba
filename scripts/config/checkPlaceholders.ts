import type { MosqueConfig } from '@/lib/config/MosqueConfig';
import { MOSQUE_FILE_NAME } from '@/lib/config/parseMosqueConfig';
import { InputError } from '@/lib/InputError';

// Matched against values from which white space and hyphens are removed.
const PLACEHOLDER_PATTERNS = [
  /\bexample\.(org|com|net)\b/i,
  /^MoscheeamPark/,
  /^Musterstraße/,
  /^\+493023125000$/,
  /^DE89370400440532013000$/i,
];

function isPlaceholder(value: unknown): boolean {
  return (
    typeof value === 'string' &&
    PLACEHOLDER_PATTERNS.some((pattern) => pattern.test(value.replace(/[\s-]/g, '')))
  );
}

/** Throws an InputError that lists each field that still has a value of the sample config. */
export function checkPlaceholders(config: MosqueConfig): void {
  const fields = {
    ...config,
    'bankAccount.holder': config.bankAccount?.holder,
    'bankAccount.iban': config.bankAccount?.iban,
  };
  const problems = Object.entries(fields)
    .filter(([, value]) => isPlaceholder(value))
    .map(
      ([field, value]) =>
        `${MOSQUE_FILE_NAME}: ${field} must not be a sample value in a release, received "${value}"`,
    );
  if (problems.length > 0) throw new InputError(problems.join('\n'));
}

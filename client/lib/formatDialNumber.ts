// Country codes are prefix-free. These are the ones with one or two digits; all others have three.
const INTERNATIONAL_NUMBER_PATTERN =
  /^(?:\+|00)(?<countryCode>[17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{3})(?<nationalNumber>\d+)$/;

// Italy, Côte d'Ivoire, Benin, Gabon, Congo and San Marino: a leading zero is part of the number.
const SIGNIFICANT_ZERO_COUNTRY_CODES = ['39', '225', '229', '241', '242', '378'];

/**
 * Returns phoneNumber without punctuation and, if it is international, without its trunk zero.
 * config:check rejects a contactPhone for which the result differs from libphonenumber's.
 */
export function formatDialNumber(phoneNumber: string): string {
  const compactNumber = phoneNumber.replace(/[^\d+]/g, '');
  const { countryCode, nationalNumber } =
    INTERNATIONAL_NUMBER_PATTERN.exec(compactNumber)?.groups ?? {};
  if (!countryCode || !nationalNumber) return compactNumber;

  return SIGNIFICANT_ZERO_COUNTRY_CODES.includes(countryCode)
    ? `+${countryCode}${nationalNumber}`
    : `+${countryCode}${nationalNumber.replace(/^0/, '')}`;
}

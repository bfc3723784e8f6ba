import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

import { formatDialNumber } from '@/lib/formatDialNumber';

import { MosqueFileError } from './MosqueFileError';

/** Throws an InputError unless contactPhone is valid and the app dials it correctly. */
export function checkContactPhone(contactPhone: string): void {
  const internationalText = contactPhone.replace(/^[\s(]*00/, '+');
  if (!internationalText.includes('+')) {
    throw new MosqueFileError(
      `contactPhone "${contactPhone}" is invalid: it must start with a country code such as +49`,
    );
  }
  const phoneNumber = parsePhoneNumberFromString(internationalText);
  if (!phoneNumber?.isValid()) {
    throw new MosqueFileError(
      `contactPhone "${contactPhone}" is an invalid phone number. A digit is probably missing, extra or mistyped.`,
    );
  }
  const dialNumber = formatDialNumber(contactPhone);
  if (dialNumber !== phoneNumber.number) {
    throw new MosqueFileError(
      `contactPhone "${contactPhone}" would be dialled as ${dialNumber}, because it has a national prefix. Write it as "${phoneNumber.formatInternational()}".`,
    );
  }
}

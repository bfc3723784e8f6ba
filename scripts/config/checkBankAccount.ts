import { electronicFormatIBAN, isValidBIC, isValidIBAN } from 'ibantools';

import type { BankAccount } from '@/lib/config/mosqueSchema';
import { MOSQUE_FILE_NAME } from '@/lib/config/parseMosqueConfig';
import { InputError } from '@/lib/InputError';

export function checkBankAccount({ iban, bic }: BankAccount): void {
  if (!isValidIBAN(electronicFormatIBAN(iban) ?? '')) {
    throw new InputError(
      `${MOSQUE_FILE_NAME}: bankAccount.iban must be an IBAN with a correct checksum, received "${iban}"`,
    );
  }
  if (bic !== undefined && !isValidBIC(bic)) {
    throw new InputError(`${MOSQUE_FILE_NAME}: bankAccount.bic must be a BIC, received "${bic}"`);
  }
}

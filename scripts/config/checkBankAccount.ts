import { electronicFormatIBAN, isValidBIC, isValidIBAN } from 'ibantools';

import type { BankAccount } from '@/lib/config/mosqueSchema';

import { MosqueFileError } from './MosqueFileError';

export function checkBankAccount({ iban, bic }: BankAccount): void {
  if (!isValidIBAN(electronicFormatIBAN(iban) ?? '')) {
    throw new MosqueFileError(
      `bankAccount.iban must be an IBAN with a correct checksum, received "${iban}"`,
    );
  }
  if (bic !== undefined && !isValidBIC(bic)) {
    throw new MosqueFileError(`bankAccount.bic must be a BIC, received "${bic}"`);
  }
}

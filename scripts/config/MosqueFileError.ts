import { MOSQUE_FILE_NAME } from '@/lib/config/parseMosqueConfig';
import { InputError } from '@/lib/InputError';

/** An invalid value in mosque.json. problem names the field, the value and the likely cause. */
export class MosqueFileError extends InputError {
  constructor(problem: string) {
    super(`${MOSQUE_FILE_NAME}: ${problem}`);
  }
}

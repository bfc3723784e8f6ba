import { printAsync } from 'expo-print';

import type { Printer } from '@/services/Printer';

import { hasErrorCode } from './hasErrorCode';

const A4_POINTS = { width: 595, height: 842 };

export const devicePrinter: Printer = {
  async printPage(html) {
    try {
      await printAsync({ html, ...A4_POINTS });
      return { status: 'done' };
    } catch (error) {
      // iOS rejects with this code when the member cancels the dialog.
      return { status: hasErrorCode(error, ['ERR_PRINT_INCOMPLETE']) ? 'done' : 'failed' };
    }
  },
};

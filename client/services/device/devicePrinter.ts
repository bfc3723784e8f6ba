import { type FilePrintOptions, printAsync } from 'expo-print';

import type { Printer } from '@/services/Printer';

import { hasErrorCode } from './hasErrorCode';

const PAGE_OPTIONS = {
  // A4 in points, for iOS. On Android the member chooses the paper in the dialog.
  width: 595,
  height: 842,
  // Android's WebView otherwise applies the system font scale, which would overflow the page.
  // The native module reads this option for printAsync too, although its type omits it.
  textZoom: 100,
} satisfies FilePrintOptions;

export const devicePrinter: Printer = {
  async printPage(html) {
    try {
      await printAsync({ html, ...PAGE_OPTIONS });
      return { status: 'done' };
    } catch (error) {
      // iOS rejects with this code when the member cancels the dialog.
      return { status: hasErrorCode(error, ['ERR_PRINT_INCOMPLETE']) ? 'done' : 'failed' };
    }
  },
};

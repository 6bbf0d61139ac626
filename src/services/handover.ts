import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { Handover } from './contracts';

const A4_POINTS = {
  width: 595,
  height: 842,
  margins: { top: 40, right: 40, bottom: 40, left: 40 },
};

export const handover: Handover = {
  printPage: (html) =>
    printAsync({ html, ...A4_POINTS }).catch((error: { code?: string }) => {
      // iOS rejects when the grower simply closes the print sheet.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }),
  async sharePage(html) {
    const { uri } = await printToFileAsync({ html, ...A4_POINTS });
    await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
  async shareCsv(fileName, csv) {
    const file = new File(Paths.cache, fileName);
    file.write(new TextEncoder().encode(csv));
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
};

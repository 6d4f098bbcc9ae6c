import { printToFileAsync } from 'expo-print';

import type { Printer } from '../printer';

export const nativePrinter: Printer = {
  printToPdf: async ({ html, widthPt, heightPt }) => {
    const { uri } = await printToFileAsync({
      html,
      width: widthPt,
      height: heightPt,
      margins: { top: 0, right: 0, bottom: 0, left: 0 },
      // Android otherwise applies the system's text size to the report.
      textZoom: 100,
    });
    return uri;
  },
};

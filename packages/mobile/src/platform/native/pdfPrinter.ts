// Prints HTML through react-native-html-to-pdf, which uses the system's web view.
import { moveFile } from '@dr.pogodin/react-native-fs';
import { Platform as OperatingSystem } from 'react-native';
import {
  generatePDF,
  type PDFOptions,
  type PDFResult,
} from 'react-native-html-to-pdf';

import type { Clock } from '../Clock';
import { PAGE_LAYOUT, type PdfPrinter } from '../PdfPrinter';
import { startTimeout } from '../startTimeout';
import { deletePath } from './fileStorage';

/** On iOS, the library never settles its promise if the web view fails. */
const PRINT_TIMEOUT_MS = 35_000;

function createOptions(html: string): PDFOptions {
  const { widthPt, heightPt, marginPt, bottomMarginPt } = PAGE_LAYOUT;
  const size = { width: widthPt, height: heightPt };
  if (OperatingSystem.OS === 'android') {
    return { ...size, html };
  }
  return {
    ...size,
    // Only some WebKit versions apply @page margins, so padding replaces them.
    html: html.replace('</head>', '<style>@page { margin: 0 }</style></head>'),
    paddingTop: marginPt,
    paddingLeft: marginPt,
    paddingRight: marginPt,
    paddingBottom: bottomMarginPt,
    // The default is beige.
    bgColor: '#FFFFFF',
  };
}

export function createPdfPrinter(clock: Clock): PdfPrinter {
  return {
    async printDocument(html, outputPath) {
      const { filePath } = await new Promise<PDFResult>((resolve, reject) => {
        const cancelTimeout = startTimeout(clock, PRINT_TIMEOUT_MS, () =>
          reject(
            new Error(`generatePDF timed out after ${PRINT_TIMEOUT_MS} ms.`)
          )
        );
        generatePDF(createOptions(html))
          .finally(cancelTimeout)
          .then(resolve, reject);
      });
      // On iOS, moveFile does not overwrite.
      await deletePath(outputPath);
      await moveFile(filePath, outputPath);
    },
  };
}

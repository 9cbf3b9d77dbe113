import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';

import { createTestPlatform } from '../../../../test/createTestPlatform';
import { createPdfPrinter } from '../pdfPrinter';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('./mockFileSystem')
);
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.useFakeTimers();

const HTML = '<html><head></head><body>Report</body></html>';
const LIBRARY_PATH = `${CachesDirectoryPath}/PDF_1.pdf`;
const OUTPUT_PATH = `${CachesDirectoryPath}/Report.pdf`;
const printer = createPdfPrinter(createTestPlatform().clock);

beforeEach(() => {
  writeFileSync(OUTPUT_PATH, '');
  generatePDF.mockImplementation(async () => {
    writeFileSync(LIBRARY_PATH, '%PDF');
    return { filePath: LIBRARY_PATH };
  });
});

afterAll(() => rmSync(CachesDirectoryPath, { recursive: true }));

test('moves the PDF to outputPath and leaves no copy', async () => {
  await printer.printDocument(HTML, OUTPUT_PATH);

  expect(readFileSync(OUTPUT_PATH, 'utf8')).toBe('%PDF');
  expect(existsSync(LIBRARY_PATH)).toBe(false);
});

test('prints the document as it is on A4 on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await printer.printDocument(HTML, OUTPUT_PATH);

  expect(generatePDF).toHaveBeenLastCalledWith({
    html: HTML,
    width: 595,
    height: 842,
  });
});

test('replaces the page margins with padding on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await printer.printDocument(HTML, OUTPUT_PATH);

  expect(generatePDF.mock.lastCall[0]).toMatchObject({
    html: expect.stringContaining('@page { margin: 0 }'),
    paddingTop: 45,
    paddingBottom: 54,
  });
});

test('rejects if the library never answers', async () => {
  generatePDF.mockReturnValue(new Promise(() => {}));

  const printing = printer.printDocument(HTML, OUTPUT_PATH);
  jest.runOnlyPendingTimers();

  await expect(printing).rejects.toThrow('timed out');
});

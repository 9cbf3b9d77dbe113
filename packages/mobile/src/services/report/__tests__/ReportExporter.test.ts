import { createRoute, storeMeasuredSurvey } from '../../../../test/evaluation';
import { createCellularReading } from '../../../../test/factories';
import { createReportServices, shareReport } from '../../../../test/reports';
import { createTransferOptions } from '../../surveyFile/__tests__/transferFixture';
import { TransferCancelledError } from '../../surveyFile/transfer';

function createContent() {
  return { readings: createRoute([[50, createCellularReading]]) };
}

test('shares a PDF that is named after the survey', async () => {
  const services = createReportServices();

  await shareReport(createContent(), services);

  expect(services.platform.fileStorage.sharedFiles).toMatchObject([
    {
      path: expect.stringMatching(/Harbour-walk-2026-06-\d\d\.pdf$/),
      mimeType: 'application/pdf',
    },
  ]);
});

test('draws the route on the snapshot, with its attribution', async () => {
  const services = createReportServices({
    mapSnapshotter: {
      takeSnapshot: async () => ({
        jpegBase64: 'SlBFRw==',
        attribution: '© Mapmaker',
      }),
    },
  });

  const { figures } = await shareReport(createContent(), services);

  expect(figures[0]).toMatch(/base64,SlBFRw==.*© Mapmaker/s);
});

test('draws a grid of coordinates if there is no snapshot', async () => {
  const { figures } = await shareReport(createContent());

  expect(figures[0]).toContain('4.895° E');
});

test('the scale bar agrees with the length of the route', async () => {
  const [figure] = (await shareReport(createContent())).figures;

  const [startY, endY] = Array.from(
    figure.matchAll(/cy="(.*?)" r="5"/g),
    match => Number(match[1])
  );
  const [, barWidth, barLengthM] = figure.match(
    /scale-bar.*?h([\d.]+).*?>(\d+) m</s
  );
  expect(((startY - endY) / barWidth) * barLengthM).toBeCloseTo(1000, 0);
});

test('a cancellation during printing shares nothing and leaves no file', async () => {
  const controller = new AbortController();
  const { database, reportExporter, platform } = createReportServices({
    pdfPrinter: { printDocument: async () => controller.abort() },
  });
  const { id } = await storeMeasuredSurvey(database, createContent());

  const sharing = reportExporter.shareSurveyReport(id, {
    ...createTransferOptions(),
    signal: controller.signal,
  });

  await expect(sharing).rejects.toThrow(TransferCancelledError);
  expect(platform.fileStorage.sharedFiles).toEqual([]);
  expect(platform.fileStorage.files.size).toBe(0);
});

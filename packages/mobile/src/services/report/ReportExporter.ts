// Makes a PDF report and opens the share sheet.
import type { SurveyComparison } from '../../models/comparison';
import { getCarrierName } from '../../signals/cellular/carrierName';
import { createUnitFormatter } from '../../signals/unitFormatter';
import type { CarrierStore } from '../../stores/carrierStore';
import { createBaseName } from '../export/fileNames';
import type { ExportFile, SurveyExporter } from '../export/SurveyExporter';
import type { ServiceContext } from '../ServiceContext';
import {
  assertNotCancelled,
  type TransferOptions,
} from '../surveyFile/transfer';
import { loadComparisonReport } from './comparison/ComparisonReport';
import {
  getComparisonTitle,
  renderComparisonReport,
} from './comparison/renderComparisonReport';
import type { ReportContext } from './ReportContext';
import { renderSurveyReport } from './survey/renderSurveyReport';
import { SurveyReportLoader } from './survey/SurveyReportLoader';

/** The part of the progress before printing, which reports none of its own. */
const PREPARATION_SHARE = 0.8;

export class ReportExporter {
  constructor(
    private readonly context: ServiceContext,
    private readonly carrierStore: CarrierStore,
    private readonly exporter: SurveyExporter
  ) {}

  async shareSurveyReport(
    surveyId: string,
    options: TransferOptions
  ): Promise<void> {
    const [survey] = await this.exporter.loadSurveys([surveyId]);
    const loader = new SurveyReportLoader(
      this.context.database,
      this.createReportContext(options)
    );
    const reports = await loader.loadReports(survey, fraction => {
      assertNotCancelled(options.signal);
      options.onProgress(fraction * PREPARATION_SHARE);
    });
    await this.shareDocument(
      await renderSurveyReport(reports),
      createBaseName(survey.name, survey.startedAt),
      options
    );
  }

  async shareComparisonReport(
    comparison: SurveyComparison,
    options: TransferOptions
  ): Promise<void> {
    const report = await loadComparisonReport(
      this.createReportContext(options),
      comparison
    );
    await this.shareDocument(
      await renderComparisonReport(report),
      createBaseName(
        getComparisonTitle(comparison),
        this.context.platform.clock.getTimeMs()
      ),
      options
    );
  }

  private createReportContext({ signal }: TransferOptions): ReportContext {
    const { platform, settingsStore } = this.context;
    const { directory } = this.carrierStore.getState();
    return {
      platform,
      signal,
      formatter: createUnitFormatter(settingsStore.getState()),
      getCarrierName: fields => getCarrierName(directory, fields),
    };
  }

  private async shareDocument(
    html: string,
    baseName: string,
    options: TransferOptions
  ): Promise<void> {
    const { pdfPrinter } = this.context.platform;
    assertNotCancelled(options.signal);
    options.onProgress(PREPARATION_SHARE);
    const file: ExportFile = {
      name: `${baseName}.pdf`,
      async writeContent(_writeChunk, path) {
        await pdfPrinter.printDocument(html, path);
        assertNotCancelled(options.signal);
      },
    };
    await this.exporter.exportFiles([file], 'pdf', options);
  }
}

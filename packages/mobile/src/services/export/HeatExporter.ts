// Shares the heat cells of any layer as one file, written page by page.
import { strToU8 } from 'fflate';

import { UserFacingError } from '../../helpers/errors';
import type {
  HeatPageReader,
  HeatReadRequest,
} from '../heatmap/HeatPageReader';
import type { ServiceContext } from '../ServiceContext';
import { throttleProgress, type TransferOptions } from '../surveyFile/transfer';
import { createBaseName } from './fileNames';
import {
  HEAT_FORMATTER_FACTORIES,
  type HeatFileFormat,
  type HeatFormatter,
} from './heatFileFormats';
import type { SurveyExporter } from './SurveyExporter';
import type { ChunkWriter } from './ZipWriter';

interface HeatExportRequest extends HeatReadRequest {
  /** Starts the file's name. */
  title: string;
  format: HeatFileFormat;
}

export class HeatExporter {
  constructor(
    private readonly context: ServiceContext,
    private readonly heatPageReader: HeatPageReader,
    private readonly fileExporter: Pick<SurveyExporter, 'exportFiles'>
  ) {}

  exportHeatCells(
    request: HeatExportRequest,
    options: TransferOptions
  ): Promise<void> {
    const { title, filter, format } = request;
    const timeMs = this.context.platform.clock.getTimeMs();
    const file = {
      name: `${createBaseName(`${title} ${filter.metric}`, timeMs)}.${format}`,
      writeContent: (writeChunk: ChunkWriter) =>
        this.writeHeatCells(request, writeChunk, options),
    };
    return this.fileExporter.exportFiles([file], format, options);
  }

  private async writeHeatCells(
    request: HeatExportRequest,
    writeChunk: ChunkWriter,
    { signal, onProgress }: TransferOptions
  ): Promise<void> {
    const reportProgress = throttleProgress(onProgress);
    const createFormatter = HEAT_FORMATTER_FACTORIES[request.format];
    let formatter: HeatFormatter | undefined;
    await this.heatPageReader.readPages(
      request,
      signal,
      async (page, fraction) => {
        const isFirstPage = formatter === undefined;
        formatter ??= createFormatter(request.filter, page);
        const prefix = isFirstPage ? formatter.header : formatter.pageSeparator;
        await writeChunk(strToU8(prefix + formatter.formatPage(page)));
        reportProgress(fraction);
      }
    );
    if (formatter === undefined) {
      throw new UserFacingError(
        'There are no readings to export. Choose another area or other filters.'
      );
    }
    await writeChunk(strToU8(formatter.footer));
  }
}

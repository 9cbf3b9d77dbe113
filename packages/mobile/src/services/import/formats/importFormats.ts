// The file formats that import reads. The first whose header matches is used.
import type { ImportFormat } from '../ImportFormat';
import { WAVETRAIL_FORMAT } from './wavetrail/wavetrailFormat';

export const IMPORT_FORMATS: ImportFormat[] = [WAVETRAIL_FORMAT];

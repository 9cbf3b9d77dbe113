// The sound part of a report: Leq and the exceeded levels.
import { joinSentences } from '../../../helpers/formatText';
import { listNoiseStatistics } from '../../../signals/sound/noiseLabels';
import {
  summarizePointValues,
  summarizeRouteValues,
} from '../survey/valueSections';
import type { SignalReport } from './SignalReport';

const NOISE_LEVELS_EXPLANATION =
  'Leq is the steady level with the same energy. L10, L50 and L90 are the levels exceeded for 10%, 50% and 90% of the time.';

export const SOUND_REPORT: SignalReport = {
  describeMeasurement: () =>
    'The sound level at the phone’s microphone. It is relative unless the phone was calibrated against a sound level meter.',
  limitations: 'A phone is not a certified sound level meter.',
  summarizeValues(report) {
    const { distribution, noiseLevels } = report.analysis;
    const summary = summarizeRouteValues(report);
    if (!summary || !distribution || !noiseLevels) {
      return summarizePointValues(report);
    }
    return {
      ...summary,
      statistics: listNoiseStatistics(
        distribution,
        noiseLevels,
        report.formatter
      ),
      note: joinSentences(summary.note, NOISE_LEVELS_EXPLANATION),
    };
  },
  listDetailSections: () => [],
};

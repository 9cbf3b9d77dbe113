// What one SIM of a survey measured, and which SIM and source are compared.
import { greatest } from 'd3-array';

import type { SeriesSelector } from '../../models/comparison';
import type { PointMeasurement, Survey } from '../../models/survey';
import type { MeasuredHeatCells } from './HeatCellReducer';

export interface MeasuredSeries {
  survey: Survey;
  simSlot: number;
  carrierName: string | null;
  heatCells: MeasuredHeatCells;
  pointMeasurements: PointMeasurement[];
}

/**
 * A survey that follows nothing takes the source of the last one that does.
 * Otherwise one network would be compared with the strongest of all.
 */
export function shareFollowedSource(surveys: Survey[]): Survey[] {
  const sharedSource =
    surveys.flatMap(survey => survey.followedSource ?? []).at(-1) ?? null;
  return surveys.map(survey => ({
    ...survey,
    followedSource: survey.followedSource ?? sharedSource,
  }));
}

/** `seriesBySurvey[i]` holds every SIM, at least one, of `selectors[i]`. */
export function selectSeries(
  selectors: SeriesSelector[],
  seriesBySurvey: MeasuredSeries[][]
): MeasuredSeries[] {
  const countSurveys = ({ carrierName }: MeasuredSeries): number =>
    seriesBySurvey.filter(sims =>
      sims.some(sim => sim.carrierName === carrierName)
    ).length;
  const selected: MeasuredSeries[] = [];
  seriesBySurvey.forEach((sims, index) => {
    const unselectedSims = sims.filter(sim => !selected.includes(sim));
    selected.push(
      sims.find(sim => sim.simSlot === selectors[index].simSlot) ??
        greatest(unselectedSims, countSurveys) ??
        sims[0]
    );
  });
  return selected;
}

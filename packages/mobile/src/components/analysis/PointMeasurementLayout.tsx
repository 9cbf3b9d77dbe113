// Survey Detail for a survey with only point measurements: no path or replay.
import { useMemo, type ReactElement } from 'react';

import { getPaddedBounds } from '../../helpers/geometry';
import type { MapMarker } from '../../platform/MapCanvas';
import { PointSimSwitch } from '../cellular/PointSimSwitch';
import { ScrollScreen } from '../common/ScrollScreen';
import { SurveyResult } from '../evaluation/SurveyResult';
import { BaseMap } from '../map/BaseMap';
import { MapFrame } from '../map/MapFrame';
import { SurveySections } from './SurveySections';
import type { SurveySectionsProps } from './SurveySectionsProps';

interface PointMeasurementLayoutProps extends Omit<
  SurveySectionsProps,
  'onShowTimeRange'
> {
  markers: MapMarker[];
  onSelectSim(simSlot: number): void;
}

export function PointMeasurementLayout({
  markers,
  onSelectSim,
  ...sectionProps
}: PointMeasurementLayoutProps): ReactElement {
  const camera = useMemo(() => {
    const bounds = getPaddedBounds(markers.map(marker => marker.coordinate));
    return bounds && { bounds };
  }, [markers]);
  return (
    <ScrollScreen>
      <PointSimSwitch
        surveyId={sectionProps.survey.id}
        selectedSimSlot={sectionProps.evaluation.simSlot}
        onSelect={onSelectSim}
      />
      <SurveyResult {...sectionProps} />
      {camera && (
        <MapFrame>
          <BaseMap camera={camera} markers={markers} bottomInsetPt={0} />
        </MapFrame>
      )}
      <SurveySections {...sectionProps} />
    </ScrollScreen>
  );
}

// Survey Detail for a survey with only point measurements: no path or replay.
import { useMemo, type ReactElement } from 'react';

import { getPaddedBounds } from '../../helpers/geometry';
import type { MapMarker } from '../../platform/MapCanvas';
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
}

export function PointMeasurementLayout({
  markers,
  ...sectionProps
}: PointMeasurementLayoutProps): ReactElement {
  const camera = useMemo(() => {
    const bounds = getPaddedBounds(markers.map(marker => marker.coordinate));
    return bounds && { bounds };
  }, [markers]);
  return (
    <ScrollScreen>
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

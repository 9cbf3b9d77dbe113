// Survey Detail for a survey that has only spots: no path and no replay.
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPaddedBounds } from '../../helpers/geometry';
import type { MapMarker } from '../../platform/MapCanvas';
import { RADII } from '../../theme/layout';
import { ScrollScreen } from '../common/ScrollScreen';
import { BaseMap } from '../map/BaseMap';
import { SurveySections, type SurveySectionsProps } from './SurveySections';

interface PointMeasurementLayoutProps extends Omit<
  SurveySectionsProps,
  'onShowPoints'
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
      {camera && (
        <View style={styles.map}>
          <BaseMap camera={camera} markers={markers} bottomInsetPt={0} />
        </View>
      )}
      <SurveySections {...sectionProps} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  map: { height: 220, borderRadius: RADII.xl, overflow: 'hidden' },
});

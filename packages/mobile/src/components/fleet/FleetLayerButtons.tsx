// Show on map and Export, for the uploads that the list is filtered to.
import { useNavigation } from '@react-navigation/native';
import { getUploadSignalType, SIGNAL_TYPES } from '@wavetrail/shared';
import { least } from 'd3-array';
import MapIcon from 'lucide-react-native/icons/map';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';

import {
  getCorners,
  getPaddedBounds,
  WORLD_BOUNDS,
} from '../../helpers/geometry';
import { useShowOnMap } from '../../hooks/heatmap/useShowOnMap';
import {
  getStartDaylightPeriod,
  type FleetUpload,
} from '../../models/fleetUpload';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';

interface FleetLayerButtonsProps {
  /** Must not be empty. */
  uploads: FleetUpload[];
  uploadedBy: string | null;
}

export function FleetLayerButtons({
  uploads,
  uploadedBy,
}: FleetLayerButtonsProps): ReactElement {
  const navigation = useNavigation();
  const showOnMap = useShowOnMap();
  // A layer has one signal type, so the first in SIGNAL_TYPES is selected.
  const mainUpload =
    least(uploads, upload =>
      SIGNAL_TYPES.indexOf(getUploadSignalType(upload))
    ) ?? uploads[0];
  const preset = {
    layer: 'fleet',
    signalType: getUploadSignalType(mainUpload),
    daylightPeriod: getStartDaylightPeriod(mainUpload),
    uploadedBy,
  } as const;

  function showUploads(): void {
    const corners = uploads
      .filter(upload => getUploadSignalType(upload) === preset.signalType)
      .flatMap(({ bounds }) => (bounds ? getCorners(bounds) : []));
    showOnMap({ ...preset, area: getPaddedBounds(corners, 0) ?? WORLD_BOUNDS });
  }

  return (
    <ButtonRow>
      <Button
        label="Show on map"
        icon={MapIcon}
        variant="secondary"
        onPress={showUploads}
      />
      <Button
        label="Export"
        accessibilityLabel="Export squares"
        icon={Share2}
        variant="secondary"
        onPress={() => navigation.navigate('HeatExport', { preset })}
      />
    </ButtonRow>
  );
}

// One upload in the fleet, as a read-only survey.
import { getUploadSignalType } from '@wavetrail/shared';
import type { ReactElement } from 'react';

import { ScrollScreen } from '../../components/common/ScrollScreen';
import { UploadMapLayout } from '../../components/fleet/UploadMapLayout';
import { UploadMetadataSection } from '../../components/fleet/UploadMetadataSection';
import { UploadToolbar } from '../../components/fleet/UploadToolbar';
import { usePresetHeatSelection } from '../../hooks/heatmap/useHeatSelection';
import { getStartDaylightPeriod } from '../../models/fleetUpload';
import type { StackScreenProps } from '../../navigation/routes';
import { formatUploadSubtitle } from '../../services/fleet/describeFleet';

export function FleetUploadScreen({
  route,
}: StackScreenProps<'FleetUpload'>): ReactElement {
  const { upload, uploaderName } = route.params;
  const selection = usePresetHeatSelection({
    layer: 'fleet',
    signalType: getUploadSignalType(upload),
    daylightPeriod: getStartDaylightPeriod(upload),
    uploadedBy: upload.uploadedBy.uid,
    surveyId: upload.id,
  });
  const metadata = <UploadMetadataSection {...route.params} />;
  return (
    <>
      {upload.bounds ? (
        <UploadMapLayout
          selection={selection}
          bounds={upload.bounds}
          subtitle={formatUploadSubtitle(upload, uploaderName)}
        >
          {metadata}
        </UploadMapLayout>
      ) : (
        <ScrollScreen>{metadata}</ScrollScreen>
      )}
      <UploadToolbar upload={upload} preset={selection.preset} />
    </>
  );
}

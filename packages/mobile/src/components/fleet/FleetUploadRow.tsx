// One uploaded survey: who sent it and when. A tap shows its area on Map.
import {
  getBoundsCenter,
  getDaylightPeriod,
  type BoundingBox,
  type FleetSurvey,
} from '@wavetrail/shared';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { formatCount, joinDetails } from '../../helpers/formatNumber';
import { formatDateTime } from '../../helpers/formatTime';
import { useConfirmedAction } from '../../hooks/common/useAction';
import { useShowOnMap } from '../../hooks/heatmap/useShowOnMap';
import { getRecordedSignalType } from '../../models/survey';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { RoundButton } from '../common/RoundButton';
import { SURVEY_TYPE_ICONS } from '../signal/surveyTypeIcons';

interface FleetUploadRowProps {
  upload: FleetSurvey;
  canWithdraw: boolean;
}

export function FleetUploadRow({
  upload,
  canWithdraw,
}: FleetUploadRowProps): ReactElement {
  const { fleetUploadService } = useServices();
  const showOnMap = useShowOnMap();
  const { bounds } = upload;
  const withdrawal = useConfirmedAction(
    {
      title: `Withdraw “${upload.name}”?`,
      message:
        'Its readings leave the fleet heatmap. The survey stays on the phone that uploaded it.',
      confirmLabel: 'Withdraw',
      isDestructive: true,
    },
    () => fleetUploadService.withdrawUpload(upload)
  );

  function showUpload(area: BoundingBox): void {
    showOnMap({
      layer: 'fleet',
      signalType: getRecordedSignalType(upload.signalType),
      area,
      daylightPeriod: getDaylightPeriod(
        Date.parse(upload.startedAt),
        getBoundsCenter(area)
      ),
    });
  }

  return (
    <ListRow
      leading={<IconTile icon={SURVEY_TYPE_ICONS[upload.signalType]} />}
      title={upload.name}
      subtitle={`${joinDetails(upload.uploadedBy.displayName, formatCount(upload.readingCount, 'reading'))}\n${formatDateTime(Date.parse(upload.startedAt))}`}
      onPress={bounds ? () => showUpload(bounds) : undefined}
      accessory={
        canWithdraw && (
          <RoundButton
            icon={Trash}
            label={`Withdraw ${upload.name}`}
            onPress={withdrawal.run}
          />
        )
      }
    />
  );
}

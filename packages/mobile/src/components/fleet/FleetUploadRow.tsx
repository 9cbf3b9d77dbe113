// One uploaded survey: who measured it, and when.
import type { ReactElement } from 'react';

import type { FleetUpload } from '../../models/fleetUpload';
import { formatUploadSubtitle } from '../../services/fleet/describeFleet';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { SURVEY_TYPE_ICONS } from '../signal/surveyTypeIcons';

interface FleetUploadRowProps {
  upload: FleetUpload;
  uploaderName: string;
  onPress(): void;
}

export function FleetUploadRow({
  upload,
  uploaderName,
  onPress,
}: FleetUploadRowProps): ReactElement {
  return (
    <ListRow
      leading={<IconTile icon={SURVEY_TYPE_ICONS[upload.signalType]} />}
      title={upload.name}
      subtitle={formatUploadSubtitle(upload, uploaderName)}
      hasChevron
      onPress={onPress}
    />
  );
}

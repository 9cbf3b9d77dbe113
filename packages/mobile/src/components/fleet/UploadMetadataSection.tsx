// Who measured an upload and when, and what the fleet holds of it.
import type { ReactElement } from 'react';

import { formatDate, formatDateTime } from '../../helpers/formatTime';
import type { FleetUpload } from '../../models/fleetUpload';
import { parseUploadDate } from '../../services/upload/fleetUploadTimes';
import { getSurveyTypeLabel } from '../../signals/signalDefinitions';
import { SURVEY_SOURCE_LABELS } from '../../signals/surveySourceLabels';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

interface UploadMetadataSectionProps {
  upload: FleetUpload;
  uploaderName: string;
}

export function UploadMetadataSection({
  upload,
  uploaderName,
}: UploadMetadataSectionProps): ReactElement {
  return (
    <Section
      title="About this survey"
      note="A fleet shares squares, not paths or times, so there is no replay. This survey is read-only, and stays out of your Archive and personal heatmap."
    >
      <ListGroup>
        <ListRow title="Type" value={getSurveyTypeLabel(upload.signalType)} />
        <ListRow
          title="Started"
          value={formatDateTime(Date.parse(upload.startedAt))}
        />
        <ListRow title="Source" value={SURVEY_SOURCE_LABELS[upload.source]} />
        <ListRow title="Uploaded by" value={uploaderName} />
        <ListRow
          title="Uploaded"
          value={formatDate(parseUploadDate(upload.uploadedAt))}
        />
      </ListGroup>
    </Section>
  );
}

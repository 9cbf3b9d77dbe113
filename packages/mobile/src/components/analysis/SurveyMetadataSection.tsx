// When, how and with what a survey was recorded.
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { formatDate, formatDateTime } from '../../helpers/formatTime';
import { usePlanUnits } from '../../hooks/floorPlan/usePlanUnits';
import type { Survey } from '../../models/survey';
import { describeCalibration } from '../../signals/calibrationLabel';
import {
  getDefinitionOfSurvey,
  getSurveyTypeLabel,
} from '../../signals/signalDefinitions';
import { SURVEY_SOURCE_LABELS } from '../../signals/surveySourceLabels';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

interface SurveyMetadataSectionProps {
  survey: Survey;
}

export function SurveyMetadataSection({
  survey,
}: SurveyMetadataSectionProps): ReactElement {
  const { signalType, deviceModel, fleetUploadedAt, floorPlan } = survey;
  const { formatSize } = usePlanUnits();
  const { platform } = useServices();
  const { calibration } = getDefinitionOfSurvey(survey);
  return (
    <Section title="About this survey">
      <ListGroup>
        <ListRow title="Type" value={getSurveyTypeLabel(signalType)} />
        <ListRow title="Started" value={formatDateTime(survey.startedAt)} />
        {floorPlan ? (
          <ListRow title={floorPlan.name} value={formatSize(floorPlan)} />
        ) : (
          <ListRow title="Interval" value={`${survey.intervalSec} s`} />
        )}
        {calibration && (
          <ListRow
            title="Calibration"
            value={describeCalibration(
              calibration,
              survey,
              survey.source === 'local' ? platform : null
            )}
          />
        )}
        <ListRow title="Source" value={SURVEY_SOURCE_LABELS[survey.source]} />
        {deviceModel !== null && <ListRow title="Device" value={deviceModel} />}
        {fleetUploadedAt !== null && (
          <ListRow title="Uploaded" value={formatDate(fleetUploadedAt)} />
        )}
      </ListGroup>
    </Section>
  );
}

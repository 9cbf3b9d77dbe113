// The first surveys of an import that added several.
import type { ReactElement } from 'react';

import { formatNumber, joinDetails } from '../../helpers/formatNumber';
import { formatDate } from '../../helpers/formatTime';
import type { Survey } from '../../models/survey';
import { describeSurveySize } from '../../signals/labels';
import { getSurveyTypeLabel } from '../../signals/signalDefinitions';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

const MAX_LISTED_SURVEY_COUNT = 5;

interface ImportedSurveyListProps {
  surveys: Survey[];
  onOpen(surveyId: string): void;
}

export function ImportedSurveyList({
  surveys,
  onOpen,
}: ImportedSurveyListProps): ReactElement {
  const unlistedCount = surveys.length - MAX_LISTED_SURVEY_COUNT;
  return (
    <Section
      title="Open a survey"
      note={
        unlistedCount > 0
          ? `Archive has ${formatNumber(unlistedCount)} more.`
          : undefined
      }
    >
      <ListGroup>
        {surveys.slice(0, MAX_LISTED_SURVEY_COUNT).map(survey => (
          <ListRow
            key={survey.id}
            title={survey.name}
            subtitle={joinDetails(
              formatDate(survey.startedAt),
              getSurveyTypeLabel(survey.signalType),
              describeSurveySize(survey)
            )}
            hasChevron
            onPress={() => onOpen(survey.id)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

// Chooses a survey to add to a comparison.
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { getErrorMessage } from '../../helpers/errors';
import { joinDetails } from '../../helpers/formatNumber';
import { formatDateTime } from '../../helpers/formatTime';
import { useSurveyPreview } from '../../hooks/archive/useSurveyPreview';
import { useDataQuery } from '../../hooks/common/useDataQuery';
import { getRecordedSignalType, type Survey } from '../../models/survey';
import type { ListedSurvey } from '../../models/surveyPreview';
import { describeSurveySize } from '../../signals/labels';
import { getDefinitionOfSurvey } from '../../signals/signalDefinitions';
import { SurveyThumbnail } from '../archive/SurveyThumbnail';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { ModalSheet } from '../common/ModalSheet';
import { SearchModal } from '../common/SearchModal';

function Thumbnail({ survey }: { survey: ListedSurvey }): ReactElement {
  const { thumbnail } = useSurveyPreview(survey.id);
  return <SurveyThumbnail surveyType={survey.signalType} layers={thumbnail} />;
}

interface SurveyPickerProps {
  /** Those in the comparison. One is offered only if it has a further SIM. */
  surveys: (Survey & { hasUnusedSim: boolean })[];
  onSelect(survey: ListedSurvey): void;
  onClose(): void;
}

export function SurveyPicker({
  surveys,
  onSelect,
  onClose,
}: SurveyPickerProps): ReactElement | null {
  const { surveyArchive } = useServices();
  const query = useDataQuery(
    ['surveys'],
    () => surveyArchive.loadList(),
    'surveysChanged'
  );
  if (query.isPending) {
    return null;
  }
  const signalType = getRecordedSignalType(surveys[0].signalType);
  const comparedIds = new Set(surveys.map(({ id }) => id));
  const listedSurveys = query.data ?? [];
  const candidates = [
    ...listedSurveys.filter(({ id }) =>
      surveys.some(survey => survey.id === id && survey.hasUnusedSim)
    ),
    ...listedSurveys.filter(
      survey =>
        !comparedIds.has(survey.id) &&
        getRecordedSignalType(survey.signalType) === signalType
    ),
  ];
  if (candidates.length === 0) {
    return (
      <ModalSheet title="Nothing to compare with" onClose={onClose}>
        <AppText color="secondaryText">
          {query.error
            ? getErrorMessage(query.error)
            : `Record or import another ${getDefinitionOfSurvey(surveys[0]).noun} survey of the same place to see what differs.`}
        </AppText>
      </ModalSheet>
    );
  }
  return (
    <SearchModal
      title="Compare with"
      searchPlaceholder="Name or note"
      items={candidates}
      getKey={({ id }) => id}
      getSearchText={({ name, note }) => `${name} ${note}`}
      renderRow={(survey, { closeSearch }) => (
        <ListRow
          leading={<Thumbnail survey={survey} />}
          title={survey.name}
          subtitle={
            comparedIds.has(survey.id)
              ? 'Its other SIM'
              : joinDetails(
                  formatDateTime(survey.startedAt),
                  describeSurveySize(survey)
                )
          }
          hasChevron
          onPress={() => closeSearch(() => onSelect(survey))}
        />
      )}
      onClose={onClose}
    />
  );
}

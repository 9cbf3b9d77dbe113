// One survey in the archive list.
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount, joinDetails } from '../../helpers/formatNumber';
import { formatDuration, formatTime } from '../../helpers/formatTime';
import { useSurveyPreview } from '../../hooks/archive/useSurveyPreview';
import { getSurveyDurationMs } from '../../models/survey';
import type { ListedSurvey } from '../../models/surveyPreview';
import { describeSurveySize } from '../../signals/labels';
import { getSurveyTypeLabel } from '../../signals/signalDefinitions';
import { SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Icon } from '../common/Icon';
import { TouchTarget } from '../common/TouchTarget';
import { SurveyResultLines } from './SurveyResultLines';
import { SurveyThumbnail } from './SurveyThumbnail';

interface SurveyRowProps {
  survey: ListedSurvey;
  /** Undefined unless the list is in selection mode. */
  isSelected: boolean | undefined;
  onPress(surveyId: string): void;
  onLongPress(surveyId: string): void;
}

export const SurveyRow = memo(function SurveyRow({
  survey,
  isSelected,
  onPress,
  onLongPress,
}: SurveyRowProps): ReactElement {
  const { preview, thumbnail } = useSurveyPreview(survey.id);
  const isImported = survey.source === 'import';
  const isUploaded = survey.fleetUploadedAt !== null;
  return (
    <TouchTarget
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={() => onPress(survey.id)}
      onLongPress={() => onLongPress(survey.id)}
      style={styles.row}
    >
      <SurveyThumbnail surveyType={survey.signalType} layers={thumbnail} />
      <View style={styles.text}>
        <View style={styles.title}>
          <AppText variant="body" numberOfLines={2}>
            {survey.name}
          </AppText>
          {isImported && <Badge tone="neutral" label="Imported" />}
          {isUploaded && <Badge tone="success" label="Uploaded" />}
        </View>
        <SurveyResultLines survey={survey} preview={preview} />
        <AppText variant="secondary" color="secondaryText">
          {joinDetails(
            formatTime(survey.startedAt),
            getSurveyTypeLabel(survey.signalType),
            formatDuration(getSurveyDurationMs(survey)),
            survey.readingCount === 0 && preview
              ? formatCount(preview.pointMeasurementCount, 'spot')
              : describeSurveySize(survey)
          )}
        </AppText>
      </View>
      {isSelected !== undefined && (
        <Icon
          glyph={isSelected ? CircleCheck : Circle}
          color={isSelected ? 'primaryText' : 'secondaryText'}
          size={24}
        />
      )}
    </TouchTarget>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.m,
    paddingVertical: SPACING.m,
  },
  text: { flex: 1, gap: 2 },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.s,
    rowGap: 2,
  },
});

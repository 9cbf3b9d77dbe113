// The archive's virtualised list of surveys, grouped by day.
import { useMemo, type ReactElement } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import { useDesignTokens } from '../../context/DesignTokensContext';
import { useServices } from '../../context/ServicesContext';
import { formatDayHeading } from '../../helpers/formatTime';
import type { ListedSurvey } from '../../models/surveyPreview';
import { groupSurveysByDay } from '../../services/archive/archiveFilter';
import { SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Hairline } from '../common/Hairline';
import { SurveyRow } from './SurveyRow';

interface SurveyListProps {
  surveys: ListedSurvey[];
  /** Null unless the list is in selection mode. */
  selectedIds: string[] | null;
  onPress(surveyId: string): void;
  onLongPress(surveyId: string): void;
}

export function SurveyList({
  surveys,
  selectedIds,
  ...handlers
}: SurveyListProps): ReactElement {
  const { clock } = useServices().platform;
  const { colors } = useDesignTokens();
  const sections = useMemo(() => groupSurveysByDay(surveys), [surveys]);
  return (
    <SectionList
      sections={sections}
      extraData={selectedIds}
      keyExtractor={survey => survey.id}
      // Each mounted row loads its preview, so few are mounted off screen.
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Hairline}
      renderSectionHeader={({ section }) => (
        <AppText
          role="heading"
          variant="section"
          color="secondaryText"
          style={[styles.heading, { backgroundColor: colors.background }]}
        >
          {formatDayHeading(section.dayStartMs, clock.getTimeMs())}
        </AppText>
      )}
      renderItem={({ item }) => (
        <SurveyRow
          survey={item}
          isSelected={selectedIds?.includes(item.id)}
          {...handlers}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.l, paddingBottom: SPACING.l },
  heading: { paddingTop: SPACING.l, paddingBottom: SPACING.xs },
});

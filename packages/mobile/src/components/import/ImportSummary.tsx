// What an import added and how to reach it, then what it assumed and skipped.
import { useNavigation } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  formatCount,
  formatNumber,
  joinDetails,
} from '../../helpers/formatNumber';
import { formatList } from '../../helpers/formatText';
import { useShowOnMap } from '../../hooks/heatmap/useShowOnMap';
import type { ImportResult } from '../../services/import/ImportResult';
import { SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Notice } from '../common/Notice';
import { ImportDetails } from './ImportDetails';
import { ImportedSurveyList } from './ImportedSurveyList';

interface ImportSummaryProps {
  result: ImportResult;
  /** The surveys that Archive's filters or search leave out. */
  hiddenSurveyIds: Set<string>;
  onClearFilters(): void;
  onClose(): void;
}

function describeAdditions(result: ImportResult): string {
  const { readingCount, pointMeasurementCount } = result;
  const counts = [];
  if (readingCount > 0 || pointMeasurementCount === 0) {
    counts.push(formatCount(readingCount, 'reading'));
  }
  if (pointMeasurementCount > 0) {
    counts.push(formatCount(pointMeasurementCount, 'spot'));
  }
  return `${formatList(counts)} from ${formatList(result.appNames, Infinity)}`;
}

function describeHiddenSurveys(
  hiddenCount: number,
  surveyCount: number
): string {
  if (hiddenCount < surveyCount) {
    return `Archive’s filters hide ${formatNumber(hiddenCount)} of these surveys.`;
  }
  return `Archive’s filters hide ${surveyCount === 1 ? 'this survey' : 'these surveys'}.`;
}

export function ImportSummary({
  result,
  hiddenSurveyIds,
  onClearFilters,
  onClose,
}: ImportSummaryProps): ReactElement {
  const navigation = useNavigation();
  const showOnMap = useShowOnMap();
  const { surveys, importedArea, skippedRowCount } = result;
  const hasOneSurvey = surveys.length === 1;
  const hiddenCount = surveys.filter(({ id }) =>
    hiddenSurveyIds.has(id)
  ).length;

  function openSurvey(surveyId: string): void {
    onClose();
    navigation.navigate('SurveyDetail', { surveyId });
  }

  const buttons = [
    hasOneSurvey && (
      <Button
        key="open"
        label="Open"
        onPress={() => openSurvey(surveys[0].id)}
      />
    ),
    importedArea && (
      <Button
        key="map"
        label="Show on map"
        icon={MapIcon}
        variant={hasOneSurvey ? 'secondary' : 'primary'}
        onPress={() => {
          onClose();
          showOnMap({ layer: 'personal', ...importedArea });
        }}
      />
    ),
  ].filter(Boolean);

  return (
    <>
      <View accessible style={styles.headline}>
        <AppText variant="body">{describeAdditions(result)}</AppText>
        <AppText variant="secondary" color="secondaryText">
          {joinDetails(
            hasOneSurvey
              ? surveys[0].name
              : formatCount(surveys.length, 'survey'),
            `${skippedRowCount === 0 ? 'No rows' : formatCount(skippedRowCount, 'row')} skipped`
          )}
        </AppText>
      </View>
      {result.warnings.map(warning => (
        <Notice key={warning} tone="warning" message={warning} />
      ))}
      {hiddenCount > 0 && (
        <Notice
          tone="info"
          message={describeHiddenSurveys(hiddenCount, surveys.length)}
          action={{ label: 'Clear filters', onPress: onClearFilters }}
        />
      )}
      <ButtonRow>{buttons}</ButtonRow>
      {!hasOneSurvey && (
        <ImportedSurveyList surveys={surveys} onOpen={openSurvey} />
      )}
      <ImportDetails result={result} />
      <Button label="Done" variant="plain" onPress={onClose} />
    </>
  );
}

const styles = StyleSheet.create({
  headline: { gap: SPACING.xs },
});

// The figures of the compared surveys, with a column for each survey.
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormatter } from '../../hooks/common/useFormatter';
import type { SurveyComparison } from '../../models/comparison';
import {
  listComparisonRows,
  type ComparisonRow,
} from '../../signals/comparison/comparisonTable';
import { listSeriesLabels } from '../../signals/comparison/seriesLabels';
import { SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { ListGroup } from '../common/ListGroup';
import { getVerdictStyle } from '../evaluation/verdictStyles';
import { SeriesBadge } from './SeriesBadge';

/** With less room for each column, a row's label moves above its values. */
const MIN_COLUMN_WIDTH_PT = 88;

interface ComparisonTableProps {
  comparison: SurveyComparison;
}

export function ComparisonTable({
  comparison,
}: ComparisonTableProps): ReactElement {
  const { series } = comparison;
  const rows = listComparisonRows(comparison, useFormatter());
  const labels = listSeriesLabels(series);
  const { width, fontScale } = useWindowDimensions();
  const isStacked =
    width / (series.length + 1) < MIN_COLUMN_WIDTH_PT * fontScale;

  function renderRow({ key, label, values }: ComparisonRow): ReactElement {
    const namedValues = values.map(
      (value, index) => `${labels[index].shortName} ${value}`
    );
    return (
      <View
        key={key}
        accessible
        aria-label={`${label}: ${namedValues.join(', ')}`}
        style={styles.row}
      >
        <AppText
          variant="secondary"
          color="secondaryText"
          style={isStacked ? styles.stackedLabel : styles.cell}
        >
          {label}
        </AppText>
        {values.map((value, index) => (
          <AppText
            key={labels[index].letter}
            variant={series.length > 2 ? 'secondary' : 'paragraph'}
            color={
              key === 'verdict'
                ? getVerdictStyle(series[index].evaluation).text
                : 'text'
            }
            isCentered
            isNumeric
            style={[styles.cell, styles.value]}
          >
            {value}
          </AppText>
        ))}
      </View>
    );
  }

  return (
    <ListGroup>
      <View aria-hidden style={[styles.row, styles.header]}>
        {!isStacked && <View style={styles.cell} />}
        {labels.map(label => (
          <View key={label.letter} style={[styles.cell, styles.heading]}>
            <SeriesBadge label={label} />
            <AppText variant="secondary" isCentered numberOfLines={2}>
              {label.shortName}
            </AppText>
          </View>
        ))}
      </View>
      {rows.map(renderRow)}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.s,
  },
  header: { alignItems: 'flex-start', paddingTop: 0 },
  heading: { alignItems: 'center', gap: 2 },
  cell: { flex: 1 },
  stackedLabel: { width: '100%' },
  value: { fontWeight: '600' },
});

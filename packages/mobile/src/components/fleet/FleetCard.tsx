// The fleet's headline: what it has measured, and how many members it has.
import { MAX_FLEET_MEMBER_COUNT, type Fleet } from '@wavetrail/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '../../context/DesignTokensContext';
import { useServices } from '../../context/ServicesContext';
import {
  formatCount,
  formatNumber,
  MISSING_VALUE,
} from '../../helpers/formatNumber';
import { useDataQuery } from '../../hooks/common/useDataQuery';
import { describeRecentTotals } from '../../services/fleet/describeFleet';
import { SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { HeadlineCard } from '../common/HeadlineCard';

interface FleetCardProps {
  fleet: Fleet;
}

export function FleetCard({ fleet }: FleetCardProps): ReactElement {
  const { colors } = useDesignTokens();
  const { fleetService } = useServices();
  const { data: totals, error } = useDataQuery(
    ['fleet', 'totals', fleet.id],
    () => fleetService.getTotals(),
    'heatChanged'
  );
  const placeholder = error
    ? 'The totals didn’t load. Pull down to try again.'
    : 'Counting…';
  return (
    <HeadlineCard>
      <AppText role="heading" variant="title" color="headlineText">
        {fleet.name}
      </AppText>
      <View accessible style={styles.totals}>
        <View style={styles.row}>
          <AppText variant="headline" color="headlineText" isNumeric>
            {totals ? formatNumber(totals.heatCellCount) : MISSING_VALUE}
          </AppText>
          <AppText variant="body" color="headlineText">
            {totals?.heatCellCount === 1 ? 'square covered' : 'squares covered'}
          </AppText>
        </View>
        <AppText
          variant="secondary"
          color={
            totals?.newReadingCount ? 'headlineAccent' : 'headlineSecondaryText'
          }
        >
          {totals ? describeRecentTotals(totals) : placeholder}
        </AppText>
      </View>
      <View
        style={[
          styles.row,
          styles.footer,
          { borderColor: colors.headlineFill },
        ]}
      >
        {totals && (
          <AppText color="headlineSecondaryText">
            {formatCount(totals.readingCount, 'reading')}
          </AppText>
        )}
        <AppText color="headlineSecondaryText">
          {`${fleet.memberCount} of ${MAX_FLEET_MEMBER_COUNT} members`}
        </AppText>
      </View>
    </HeadlineCard>
  );
}

const styles = StyleSheet.create({
  totals: { marginBottom: SPACING.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.s,
  },
  footer: {
    justifyContent: 'space-between',
    paddingTop: SPACING.m,
    borderTopWidth: 1,
  },
});

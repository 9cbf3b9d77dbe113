// The carriers in order, each with the shares that it covers and fails in.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  formatCount,
  formatNumber,
  joinDetails,
} from '../../helpers/formatNumber';
import { useFormatter } from '../../hooks/common/useFormatter';
import { MIN_COVERED_RSRP_DBM } from '../../services/heatmap/carrierCoverage';
import {
  MIN_COMMON_HEAT_CELL_COUNT,
  type CarrierRanking,
  type CarrierScore,
} from '../../services/heatmap/carrierRanking';
import {
  COVERED_CLASS,
  FAILURE_CLASSES,
} from '../../services/heatmap/coverageHoles';
import { getCarrierLabel } from '../../signals/labels';
import { SPACING } from '../../theme/layout';
import { ShareBar } from '../chart/ShareBar';
import { AppText } from '../common/AppText';
import { ListGroup } from '../common/ListGroup';
import { Section } from '../common/Section';

const COVERED_NOTE = `Covered means mostly LTE or 5G at ${formatNumber(MIN_COVERED_RSRP_DBM)} dBm or better.`;

interface CarrierScoreRowProps {
  score: CarrierScore;
  remark?: string;
}

function CarrierScoreRow({
  score,
  remark,
}: CarrierScoreRowProps): ReactElement {
  const { formatQuantity } = useFormatter();
  const { shares, meanRsrp } = score;
  return (
    <View style={styles.row}>
      <View accessible>
        <AppText variant="body">{getCarrierLabel(score.carrier)}</AppText>
        <AppText variant="secondary" color="secondaryText">
          {joinDetails(
            `Covers ${formatNumber(score.coveredHeatCellCount)} of ${formatCount(score.heatCellCount, 'square')}`,
            meanRsrp !== null && `mean ${formatQuantity('rsrp', meanRsrp)}`,
            remark
          )}
        </AppText>
      </View>
      <ShareBar
        shares={[
          { valueClass: COVERED_CLASS, share: shares.covered },
          { valueClass: FAILURE_CLASSES.weakSignal, share: shares.weakSignal },
          { valueClass: FAILURE_CLASSES.legacyOnly, share: shares.legacyOnly },
          { valueClass: FAILURE_CLASSES.noService, share: shares.noService },
        ].filter(({ share }) => share > 0)}
      />
    </View>
  );
}

function describeRanking({ ranked, unranked }: CarrierRanking): string {
  if (ranked.length > 1) {
    return `Compared on the ${formatCount(ranked[0].heatCellCount, 'square')} that they have in common.`;
  }
  return unranked.length > 1
    ? `A ranking needs ${MIN_COMMON_HEAT_CELL_COUNT} squares in common. Zoom out, or survey more of the same streets with each carrier.`
    : 'To compare carriers, survey these streets with another SIM, or import a survey from someone on another carrier.';
}

interface CarrierComparisonProps {
  ranking: CarrierRanking;
  /** Omits the advice to measure more, for data that the user cannot add to. */
  isReadOnly?: boolean;
}

export function CarrierComparison({
  ranking,
  isReadOnly,
}: CarrierComparisonProps): ReactElement | null {
  const { ranked, unranked } = ranking;
  if (ranked.length + unranked.length === 0) {
    return null;
  }
  return (
    <Section
      title={ranked.length > 1 ? 'Carriers, best first' : 'Coverage'}
      note={
        isReadOnly && ranked.length < 2
          ? COVERED_NOTE
          : `${describeRanking(ranking)} ${COVERED_NOTE}`
      }
    >
      <ListGroup>
        {ranked.map(score => (
          <CarrierScoreRow key={score.carrier} score={score} />
        ))}
        {unranked.map(score => (
          <CarrierScoreRow
            key={getCarrierLabel(score.carrier)}
            score={score}
            remark={
              score.carrier !== null && ranked.length > 0
                ? 'too few squares in common to rank'
                : undefined
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.s, paddingVertical: SPACING.m },
});

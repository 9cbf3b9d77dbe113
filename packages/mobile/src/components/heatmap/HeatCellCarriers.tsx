// One row for each carrier in a heat cell, best first: its networks and mean RSRP.
import type { HeatCell } from '@wavetrail/shared';
import { sort } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  formatAgainstLimits,
  formatShare,
  joinDetails,
} from '../../helpers/formatNumber';
import { useFormatter } from '../../hooks/common/useFormatter';
import {
  listCarrierCoverages,
  sortBestFirst,
  type CarrierCoverage,
} from '../../services/heatmap/carrierCoverage';
import { FAILURE_CLASSES } from '../../services/heatmap/coverageHoles';
import { getCarrierLabel, NETWORK_TYPE_LABELS } from '../../signals/labels';
import { getValueScale } from '../../signals/signalDefinitions';
import {
  getValueClass,
  NO_VALUE_CLASS,
  type ValueClass,
} from '../../signals/valueClasses';
import { SPACING } from '../../theme/layout';
import { ClassSwatch } from '../chart/ClassSwatch';
import { AppText } from '../common/AppText';

const RSRP_SCALE = getValueScale('rsrp');

function getCoverageClass({ status, meanRsrp }: CarrierCoverage): ValueClass {
  if (status === 'noService' || status === 'legacyOnly') {
    return FAILURE_CLASSES[status];
  }
  return meanRsrp === null
    ? NO_VALUE_CLASS
    : getValueClass(RSRP_SCALE, meanRsrp);
}

/** Returns "LTE", or with several network types "3G 80% · LTE 20%". */
function describeNetworks({ entries, sampleCount }: CarrierCoverage): string {
  return joinDetails(
    ...sort(entries, entry => -entry.sampleCount).map(entry => {
      const label = NETWORK_TYPE_LABELS[entry.networkType ?? 'unknown'];
      return entries.length > 1
        ? `${label}\u00A0${formatShare(entry.sampleCount / sampleCount)}`
        : label;
    })
  );
}

/** `heatCell` must be of the `rsrp` metric. */
export function HeatCellCarriers({
  heatCell,
}: {
  heatCell: HeatCell;
}): ReactElement[] {
  const { formatQuantity } = useFormatter();
  return sortBestFirst(listCarrierCoverages(heatCell)).map(coverage => (
    <View key={getCarrierLabel(coverage.carrier)} accessible style={styles.row}>
      <ClassSwatch valueClass={getCoverageClass(coverage)} />
      <AppText variant="body" numberOfLines={2} style={styles.name}>
        {getCarrierLabel(coverage.carrier)}
      </AppText>
      <AppText
        variant="secondary"
        color="secondaryText"
        style={styles.networks}
      >
        {describeNetworks(coverage)}
      </AppText>
      {coverage.meanRsrp !== null && (
        <AppText variant="secondary" isNumeric>
          {formatAgainstLimits(coverage.meanRsrp, RSRP_SCALE.breaks, value =>
            formatQuantity('rsrp', value)
          )}
        </AppText>
      )}
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.s },
  name: { maxWidth: '40%' },
  networks: { flex: 1 },
});

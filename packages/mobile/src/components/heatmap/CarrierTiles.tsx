// The carriers in view, best first, each with the share that it covers. A tap
// filters the map to one, and a second tap shows all again.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
// React Native's own ScrollView loses its gesture to a bottom sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';

import { useDesignTokens } from '../../context/DesignTokensContext';
import { formatNumber, formatShare } from '../../helpers/formatNumber';
import type {
  CarrierRanking,
  CarrierScore,
} from '../../services/heatmap/carrierRanking';
import { getCarrierLabel } from '../../signals/labels';
import { RADII, SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { TouchTarget } from '../common/TouchTarget';

interface CarrierTilesProps {
  ranking: CarrierRanking;
  selectedCarrier: string | null;
  onSelect(carrier: string | null): void;
}

export const CONCLUSION_TEXT_PROPS = {
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.3,
};

export function CarrierTiles({
  ranking,
  selectedCarrier,
  onSelect,
}: CarrierTilesProps): ReactElement {
  const { colors } = useDesignTokens();

  function renderTile(
    { carrier }: CarrierScore,
    coverageText: string
  ): ReactElement {
    const name = getCarrierLabel(carrier);
    const isSelected = carrier !== null && carrier === selectedCarrier;
    return (
      <TouchTarget
        key={name}
        aria-label={`${name} ${coverageText}`}
        aria-selected={isSelected}
        accessibilityHint={
          isSelected ? 'Shows all carriers' : 'Shows only this carrier'
        }
        disabled={carrier === null}
        onPress={() => onSelect(isSelected ? null : carrier)}
        style={[
          styles.tile,
          {
            backgroundColor: colors[isSelected ? 'primaryTint' : 'grouped'],
            borderColor: colors[isSelected ? 'primaryText' : 'transparent'],
          },
        ]}
      >
        <AppText
          {...CONCLUSION_TEXT_PROPS}
          variant="body"
          color={isSelected ? 'primaryText' : 'text'}
        >
          {name}
        </AppText>
        <AppText
          {...CONCLUSION_TEXT_PROPS}
          variant="secondary"
          color="secondaryText"
          isNumeric
        >
          {coverageText}
        </AppText>
      </TouchTarget>
    );
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {ranking.ranked.map(score =>
        renderTile(score, `covers ${formatShare(score.shares.covered)}`)
      )}
      {/* A percentage of other squares would look comparable with the ranked ones. */}
      {ranking.unranked.map(score =>
        renderTile(
          score,
          `covers ${formatNumber(score.coveredHeatCellCount)} of ${formatNumber(score.heatCellCount)}`
        )
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACING.l },
  content: { flexGrow: 1, gap: SPACING.s, paddingHorizontal: SPACING.l },
  tile: {
    flexGrow: 1,
    maxWidth: 220,
    paddingHorizontal: SPACING.m,
    borderRadius: RADII.l,
    borderWidth: 1.5,
  },
});

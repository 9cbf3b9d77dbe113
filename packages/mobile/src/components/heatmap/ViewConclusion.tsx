// The Map's answer for the view: the carriers compared, or one sentence.
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useDesignTokens } from '../../context/DesignTokensContext';
import { describeView } from '../../services/heatmap/describeView';
import { RADII, SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { TouchTarget } from '../common/TouchTarget';
import { CarrierTiles, CONCLUSION_TEXT_PROPS } from './CarrierTiles';
import type { CoverageView } from './CoverageView';

interface ViewConclusionProps extends CoverageView {
  onShowDetails(): void;
}

/** Fixed, because the sheet's height decides the view that this describes. */
const HEIGHT_PT = 54;

export function ViewConclusion({
  selection: { filter, cellularView, updateSelection },
  classifier,
  heatmap,
  summary,
  onShowDetails,
}: ViewConclusionProps): ReactElement {
  const { colors } = useDesignTokens();
  const { fontScale } = useWindowDimensions();
  const height =
    HEIGHT_PT *
    Math.min(fontScale, CONCLUSION_TEXT_PROPS.maxFontSizeMultiplier);

  function renderContent(): ReactElement {
    if (
      summary &&
      summary.ranking.ranked.length + summary.ranking.unranked.length > 1
    ) {
      return (
        <CarrierTiles
          ranking={summary.ranking}
          selectedCarrier={filter.carrier}
          onSelect={carrier =>
            updateSelection({
              carrier,
              cellularView:
                cellularView === 'topCarrier' ? 'rsrp' : cellularView,
            })
          }
        />
      );
    }
    const { title, details } = describeView(heatmap, summary, classifier);
    return (
      <TouchTarget
        onPress={onShowDetails}
        style={[styles.sentence, { backgroundColor: colors.grouped }]}
      >
        <View style={styles.text}>
          <AppText
            {...CONCLUSION_TEXT_PROPS}
            variant="body"
            adjustsFontSizeToFit
          >
            {title}
          </AppText>
          {details !== '' && (
            <AppText
              {...CONCLUSION_TEXT_PROPS}
              variant="secondary"
              color="secondaryText"
              adjustsFontSizeToFit
            >
              {details}
            </AppText>
          )}
        </View>
        <Icon glyph={ChevronRight} color="secondaryText" size={18} />
      </TouchTarget>
    );
  }

  return <View style={[styles.conclusion, { height }]}>{renderContent()}</View>;
}

const styles = StyleSheet.create({
  conclusion: { marginBottom: SPACING.xs },
  sentence: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.m,
    borderRadius: RADII.l,
  },
  text: { flex: 1 },
});

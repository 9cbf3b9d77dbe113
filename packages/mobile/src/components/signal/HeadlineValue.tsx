// The large figure on the headline card, with its metric and plain rating.
import { METRIC_DEFINITIONS, type Metric } from '@wavetrail/shared';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatAgainstLimits } from '../../helpers/formatNumber';
import { useFormatter } from '../../hooks/common/useFormatter';
import type { ReadingStatus } from '../../models/reading';
import { METRIC_DISPLAYS } from '../../signals/signalDefinitions';
import { SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';

interface HeadlineValueProps extends PropsWithChildren {
  metric: Metric;
  /** Defaults to the metric's name. */
  title?: string;
  value: number | null;
  readingStatus?: ReadingStatus;
  /** Shows the top of the metric's range in place of `value`. */
  isAboveRange?: boolean;
  /** The breaks of the rating that is shown beside the value. */
  classBreaks?: number[];
  isCompact?: boolean;
  /** For a row of fixed height: hides the title, and ignores the font scale. */
  isSingleLine?: boolean;
}

const MAX_FONT_SCALE = 1.3;
const AFFIX_PROPS = {
  variant: 'body',
  color: 'headlineSecondaryText',
  maxFontSizeMultiplier: MAX_FONT_SCALE,
} as const;

/** `children` are placed at the right of the figure. */
export function HeadlineValue({
  metric,
  title = METRIC_DISPLAYS[metric].label,
  value,
  readingStatus = 'fresh',
  isAboveRange = false,
  classBreaks = [],
  isCompact,
  isSingleLine,
  children,
}: HeadlineValueProps): ReactElement {
  const { formatValue, formatQuantity, getUnitSymbol } = useFormatter();
  const shownValue = isAboveRange
    ? METRIC_DEFINITIONS[metric].range.max
    : value;
  const valueText = formatAgainstLimits(shownValue, classBreaks, level =>
    formatValue(metric, level)
  );
  const quantityText = formatAgainstLimits(shownValue, classBreaks, level =>
    formatQuantity(metric, level)
  );
  const saturationPrefix = readingStatus === 'saturated' ? 'at least ' : '';
  const prefix = isAboveRange ? 'above ' : saturationPrefix;
  const isMuted = readingStatus === 'stale' || readingStatus === 'occluded';
  return (
    <View style={styles.row}>
      <View
        accessible
        aria-label={`${title}: ${prefix}${quantityText}`}
        style={styles.figure}
      >
        {!isSingleLine && (
          <AppText
            variant="secondary"
            color="headlineSecondaryText"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
        <AppText
          variant={isCompact ? 'title' : 'headline'}
          color={isMuted ? 'headlineSecondaryText' : 'headlineText'}
          isNumeric
          numberOfLines={1}
          maxFontSizeMultiplier={isSingleLine ? 1 : MAX_FONT_SCALE}
          adjustsFontSizeToFit
        >
          <AppText {...AFFIX_PROPS} style={styles.affix}>
            {prefix}
          </AppText>
          {valueText}
          <AppText
            {...AFFIX_PROPS}
            style={styles.affix}
          >{` ${getUnitSymbol(metric)}`}</AppText>
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.s },
  figure: { flex: 1 },
  affix: { letterSpacing: 0 },
});

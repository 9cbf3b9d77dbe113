// The path's legend, floating on the map. On a cellular survey it also opens
// the choice of what the colours show.
import type { Metric } from '@wavetrail/shared';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '../../context/DesignTokensContext';
import type {
  PathCategory,
  PathColoringState,
} from '../../hooks/replay/usePathColoring';
import type { SurveyAnalysis } from '../../services/analysis/SurveyAnalyzer';
import { getBand } from '../../signals/cellular/band';
import { getServingCellTitle } from '../../signals/cellular/servingCellLabels';
import { getDefinitionOfMetric } from '../../signals/signalDefinitions';
import { FLOATING_SHADOW, RADII, SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { Icon } from '../common/Icon';
import { OptionPicker, type Option } from '../common/OptionPicker';
import { TouchTarget } from '../common/TouchTarget';
import { getMetricOptions } from '../signal/metricOptions';
import { PathLegend } from './PathLegend';

interface PathColorControlProps {
  analysis: SurveyAnalysis;
  path: PathColoringState;
  onMetricChange(metric: Metric): void;
}

const CATEGORY_OPTIONS: Option<PathCategory>[] = [
  {
    value: 'servingCell',
    label: 'Serving cell',
    description: 'The colour changes at each handover.',
  },
  {
    value: 'band',
    label: 'Band',
    description: 'The frequency band of the serving cell.',
  },
  { value: 'network', label: 'Network', description: '2G, 3G, LTE or 5G.' },
];

/** Returns the categories that the survey has data for. */
function listCategoryOptions({
  servingCells = [],
}: SurveyAnalysis): Option<PathCategory>[] {
  return CATEGORY_OPTIONS.filter(({ value }) =>
    servingCells.some(servingCell => value !== 'band' || getBand(servingCell))
  );
}

function isCategory(value: Metric | PathCategory): value is PathCategory {
  return CATEGORY_OPTIONS.some(option => option.value === value);
}

export function PathColorControl({
  analysis,
  path,
  onMetricChange,
}: PathColorControlProps): ReactElement {
  const { colors } = useDesignTokens();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const metricOptions = getMetricOptions(
    getDefinitionOfMetric(analysis.metric).metrics
  );
  const options = [...metricOptions, ...listCategoryOptions(analysis)];
  const selectedValue = path.category ?? analysis.metric;
  const label = [...metricOptions, ...CATEGORY_OPTIONS].find(
    ({ value }) => value === selectedValue
  )?.label;
  const hasSeveralOptions = options.length > 1;

  function selectOption(value: Metric | PathCategory): void {
    if (isCategory(value)) {
      path.selectCategory(value);
    } else {
      path.selectCategory(null);
      onMetricChange(value);
    }
  }

  if (path.highlightedCell) {
    const title = getServingCellTitle(path.highlightedCell);
    return (
      <Chip
        label={`${title} served here`}
        accessibilityLabel={`Stop highlighting ${title}`}
        icon={X}
        isActive
        isFloating
        onPress={() => path.highlightCell(null)}
      />
    );
  }
  const cardStyle = [styles.card, { backgroundColor: colors.card }];
  const legend = (
    <PathLegend
      coloring={path.coloring}
      sections={path.sections}
      title={
        hasSeveralOptions && (
          <View style={styles.title}>
            <AppText
              variant="secondary"
              color="primaryText"
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </AppText>
            <Icon glyph={ChevronDown} color="primaryText" size={14} />
          </View>
        )
      }
    />
  );
  if (!hasSeveralOptions) {
    return <View style={cardStyle}>{legend}</View>;
  }
  return (
    <>
      <TouchTarget
        aria-label={`Metric or path colour: ${label}`}
        onPress={() => setIsPickerOpen(true)}
        style={cardStyle}
      >
        {legend}
      </TouchTarget>
      {isPickerOpen && (
        <OptionPicker
          title="Colour the path by"
          options={options}
          value={selectedValue}
          onChange={selectOption}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingVertical: 6,
    paddingHorizontal: SPACING.m,
    borderRadius: RADII.m,
    boxShadow: FLOATING_SHADOW,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});

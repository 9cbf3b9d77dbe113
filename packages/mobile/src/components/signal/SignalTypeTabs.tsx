// Underlined icon tabs that choose a signal type.
import { SIGNAL_TYPES, type SignalType } from '@wavetrail/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '../../context/DesignTokensContext';
import { getSurveyTypeLabel } from '../../signals/signalDefinitions';
import { SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { TouchTarget } from '../common/TouchTarget';
import { SURVEY_TYPE_ICONS } from './surveyTypeIcons';

interface SignalTypeTabsProps {
  value: SignalType;
  onChange(signalType: SignalType): void;
}

export function SignalTypeTabs({
  value,
  onChange,
}: SignalTypeTabsProps): ReactElement {
  const { colors } = useDesignTokens();
  return (
    <View role="tablist" style={[styles.tabs, { borderColor: colors.border }]}>
      {SIGNAL_TYPES.map(signalType => {
        const isSelected = signalType === value;
        const color = isSelected ? 'primaryText' : 'secondaryText';
        return (
          <TouchTarget
            key={signalType}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(signalType)}
            style={[
              styles.tab,
              { borderColor: colors[isSelected ? color : 'transparent'] },
            ]}
          >
            <Icon glyph={SURVEY_TYPE_ICONS[signalType]} color={color} />
            <AppText
              variant="caption"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.25}
            >
              {getSurveyTypeLabel(signalType)}
            </AppText>
          </TouchTarget>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', borderBottomWidth: StyleSheet.hairlineWidth },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingBottom: SPACING.s,
    borderBottomWidth: 2.5,
  },
});

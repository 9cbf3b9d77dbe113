// A number that is set with a slider, or step by step with two buttons.
import type { ValueRange } from '@wavetrail/shared';
import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/layout';
import { AppText } from './AppText';
import { ListRow } from './ListRow';
import { RoundButton } from './RoundButton';
import { ValueSlider } from './ValueSlider';

interface SliderRowProps {
  icon: LucideIcon;
  title: string;
  range: ValueRange;
  step: number;
  value: number;
  formatValue(value: number): string;
  /** Called when a drag ends, and for each press of a button. */
  onChange(value: number): void;
}

export function SliderRow({
  icon,
  title,
  range,
  step,
  value,
  formatValue,
  onChange,
}: SliderRowProps): ReactElement {
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  return (
    <View>
      <ListRow
        icon={icon}
        title={title}
        trailing={
          <AppText variant="body" isNumeric>
            {formatValue(draggedValue ?? value)}
          </AppText>
        }
      />
      <View style={styles.controls}>
        <RoundButton
          icon={Minus}
          label={`Decrease ${title.toLowerCase()}`}
          onPress={() => onChange(Math.max(range.min, value - step))}
        />
        <View style={styles.slider}>
          <ValueSlider
            label={title}
            minimumValue={range.min}
            maximumValue={range.max}
            step={step}
            value={value}
            onSlidingStart={setDraggedValue}
            // A screen reader changes the value without a drag.
            onValueChange={draggedValue === null ? onChange : setDraggedValue}
            onSlidingComplete={finalValue => {
              setDraggedValue(null);
              onChange(finalValue);
            }}
          />
        </View>
        <RoundButton
          icon={Plus}
          label={`Increase ${title.toLowerCase()}`}
          onPress={() => onChange(Math.min(range.max, value + step))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -SPACING.s,
    marginBottom: SPACING.xs,
    marginHorizontal: -SPACING.m,
  },
  slider: { flex: 1 },
});

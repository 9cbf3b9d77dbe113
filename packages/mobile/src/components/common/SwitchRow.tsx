// A list row with the platform's switch.
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';

import { useDesignTokens } from '../../context/DesignTokensContext';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  isOn: boolean;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({
  isOn,
  isDisabled,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const { colors } = useDesignTokens();
  return (
    <ListRow
      {...rowProps}
      accessory={
        // On iOS a switch aligns itself to the start of its parent.
        <View>
          <Switch
            accessibilityLabel={rowProps.title}
            value={isOn}
            disabled={isDisabled}
            onValueChange={onChange}
            thumbColor={colors.onPrimary}
            trackColor={{ false: colors.control, true: colors.primary }}
          />
        </View>
      }
    />
  );
}

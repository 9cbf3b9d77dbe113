// One tick for each possible member of a fleet, lit for each actual one.
import { MAX_FLEET_MEMBER_COUNT } from '@wavetrail/shared';
import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '../../context/DesignTokensContext';

interface CapacityMeterProps {
  memberCount: number;
}

export function CapacityMeter({
  memberCount,
}: CapacityMeterProps): ReactElement {
  const { colors } = useDesignTokens();
  return (
    <View aria-hidden style={styles.meter}>
      {range(MAX_FLEET_MEMBER_COUNT).map(index => (
        <View
          key={index}
          style={[
            styles.tick,
            {
              backgroundColor:
                colors[index < memberCount ? 'headlineAccent' : 'headlineFill'],
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', justifyContent: 'space-between' },
  tick: { width: 4, height: 16, borderRadius: 2 },
});

// A drawing of a surveyed route with heat cells along it.
import { range } from 'd3-array';
import { curveNatural, line } from 'd3-shape';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useDesignTokens } from '../../context/DesignTokensContext';
import { getValueScale } from '../../signals/signalDefinitions';

const COLUMN_COUNT = 16;
const ROW_COUNT = 6;
const ROUTE_END_X = 14.5;
/** The class index of each column: strong, weak, strong again. */
const COLUMN_CLASSES = [5, 5, 4, 4, 3, 2, 1, 0, 0, 1, 2, 3, 4, 5, 5];

function getRouteY(x: number): number {
  return ROW_COUNT / 2 - 2 * Math.sin((x - 1.5) * 0.62);
}

const ROUTE_PATH = line<number>(x => x, getRouteY).curve(curveNatural)(
  range(0.5, ROUTE_END_X + 0.5, 0.5)
);

export function TrailIllustration(): ReactElement {
  const { colors } = useDesignTokens();
  const { classes } = getValueScale('rsrp');

  function getHeatCellColor(column: number, row: number): string {
    const isOnRoute =
      column < ROUTE_END_X &&
      Math.abs(row + 0.5 - getRouteY(column + 0.5)) < 1.2;
    return isOnRoute
      ? classes[COLUMN_CLASSES[column]].color
      : colors.headlineFill;
  }

  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${COLUMN_COUNT} ${ROW_COUNT}`}
      >
        {range(COLUMN_COUNT).flatMap(column =>
          range(ROW_COUNT).map(row => (
            <Rect
              key={`${column}/${row}`}
              x={column + 0.06}
              y={row + 0.06}
              width={0.88}
              height={0.88}
              rx={0.2}
              fill={getHeatCellColor(column, row)}
            />
          ))
        )}
        <Path
          d={ROUTE_PATH ?? ''}
          fill="none"
          stroke={colors.headlineText}
          strokeWidth={0.2}
          strokeLinecap="round"
        />
        <Circle
          cx={ROUTE_END_X}
          cy={getRouteY(ROUTE_END_X)}
          r={0.38}
          fill={colors.primary}
          stroke={colors.headlineText}
          strokeWidth={0.16}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: COLUMN_COUNT / ROW_COUNT },
});

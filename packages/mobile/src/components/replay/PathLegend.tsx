// Explains the colours and dashes of a survey's path.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import {
  PATH_CASING_COLOR,
  type PathSection,
} from '../../services/analysis/pathSections';
import type { PathColoring } from '../../signals/pathColoring';
import {
  NO_VALUE_CLASS,
  type ValueClass,
  type ValueScale,
} from '../../signals/valueClasses';
import { SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';

interface PathLegendProps {
  title: ReactNode;
  coloring: PathColoring;
  sections: PathSection[];
}

function renderLabel(text: string): ReactElement {
  return (
    <AppText
      variant="caption"
      color="secondaryText"
      numberOfLines={1}
      maxFontSizeMultiplier={1.3}
    >
      {text}
    </AppText>
  );
}

function renderRamp({ classes }: ValueScale): ReactElement {
  return (
    <View style={styles.entry}>
      {renderLabel(classes[0].label)}
      <View style={styles.ramp}>
        {classes.map(({ label, color }) => (
          <View key={label} style={[styles.step, { backgroundColor: color }]} />
        ))}
      </View>
      {renderLabel(classes[classes.length - 1].label)}
    </View>
  );
}

/** Draws a short piece of the path in `valueClass`, with the class's name. */
function renderLineEntry(valueClass: ValueClass): ReactElement {
  const isDashed = valueClass === NO_VALUE_CLASS;
  const line = { x1: 4, x2: 12, y1: 4, y2: 4, strokeLinecap: 'round' } as const;
  return (
    <View key={valueClass.label + valueClass.color} style={styles.entry}>
      <Svg width={16} height={8}>
        {isDashed ? (
          <Line
            x2={16}
            y1={4}
            y2={4}
            stroke={valueClass.color}
            strokeWidth={3}
            strokeDasharray={[4, 2]}
          />
        ) : (
          <>
            <Line {...line} stroke={PATH_CASING_COLOR} strokeWidth={7} />
            <Line {...line} stroke={valueClass.color} strokeWidth={5} />
          </>
        )}
      </Svg>
      {renderLabel(isDashed ? 'Not measured' : valueClass.label)}
    </View>
  );
}

export function PathLegend({
  title,
  coloring,
  sections,
}: PathLegendProps): ReactElement {
  const drawnClasses = new Set(sections.flat().map(run => run.valueClass));
  const classes = [...coloring.legendClasses, NO_VALUE_CLASS].filter(
    valueClass => drawnClasses.has(valueClass)
  );
  return (
    <View style={styles.legend}>
      <View style={styles.row}>
        {title}
        {coloring.scale && renderRamp(coloring.scale)}
        {coloring.legendNote !== undefined && renderLabel(coloring.legendNote)}
      </View>
      {classes.length > 0 && (
        <View style={styles.row}>{classes.map(renderLineEntry)}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: 2 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.s,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  ramp: {
    flexDirection: 'row',
    width: 60,
    height: 6,
    borderRadius: 3,
    overflow: 'hidden',
  },
  step: { flex: 1 },
});

// The mark of a value class: a dot, or the symbol that the map draws.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polygon } from 'react-native-svg';

import { useDesignTokens } from '../../context/DesignTokensContext';
import { SHAPE_VERTICES } from '../../signals/classShapes';
import type { ValueClass } from '../../signals/valueClasses';

interface ClassSwatchProps {
  valueClass: ValueClass;
  isOnHeadline?: boolean;
}

const SIZE_PT = 12;

/** A cross is black on the map. On a surface it takes the text's colour. */
export function getSwatchColor(
  valueClass: ValueClass,
  textColor: string
): string {
  return valueClass.shape === 'cross' ? textColor : valueClass.color;
}

export function ClassSwatch({
  valueClass,
  isOnHeadline,
}: ClassSwatchProps): ReactElement {
  const { colors } = useDesignTokens();
  const fill = getSwatchColor(
    valueClass,
    isOnHeadline ? colors.headlineText : colors.text
  );
  return (
    <View aria-hidden>
      <Svg width={SIZE_PT} height={SIZE_PT} viewBox="0 0 1 1">
        {valueClass.shape === 'square' ? (
          <Circle cx={0.5} cy={0.5} r={0.45} fill={fill} />
        ) : (
          <Polygon
            points={SHAPE_VERTICES[valueClass.shape].join(' ')}
            fill={fill}
          />
        )}
      </Svg>
    </View>
  );
}

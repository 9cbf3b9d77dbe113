// A small drawing of a survey's path, or its type's icon if it has none.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useDesignTokens } from '../../context/DesignTokensContext';
import type { SurveyType } from '../../models/survey';
import {
  THUMBNAIL_SIZE,
  type ThumbnailLayer,
} from '../../models/surveyPreview';
import { PATH_CASING_COLOR } from '../../services/analysis/pathSections';
import { NO_VALUE_CLASS } from '../../signals/valueClasses';
import { RADII } from '../../theme/layout';
import { Icon } from '../common/Icon';
import { SURVEY_TYPE_ICONS } from '../signal/surveyTypeIcons';

interface SurveyThumbnailProps {
  surveyType: SurveyType;
  layers?: ThumbnailLayer[];
}

const SIZE_PT = 60;

export function SurveyThumbnail({
  surveyType,
  layers = [],
}: SurveyThumbnailProps): ReactElement {
  const { colors } = useDesignTokens();
  const dashedLayer = layers.find(
    layer => layer.color === NO_VALUE_CLASS.color
  );
  const solidLayers = layers.filter(layer => layer !== dashedLayer);
  return (
    <View
      aria-hidden
      style={[styles.tile, { backgroundColor: colors.grouped }]}
    >
      {layers.length === 0 ? (
        <Icon
          glyph={SURVEY_TYPE_ICONS[surveyType]}
          color="secondaryText"
          size={24}
        />
      ) : (
        <Svg
          width={SIZE_PT}
          height={SIZE_PT}
          viewBox={`0 0 ${THUMBNAIL_SIZE} ${THUMBNAIL_SIZE}`}
          fill="none"
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {dashedLayer && (
            <Path
              d={dashedLayer.path}
              stroke={dashedLayer.color}
              strokeWidth={2.5}
              strokeDasharray={[2, 6]}
            />
          )}
          <Path
            d={solidLayers.map(layer => layer.path).join('')}
            stroke={PATH_CASING_COLOR}
            strokeWidth={7}
          />
          {solidLayers.map(({ color, path }) => (
            <Path key={color} d={path} stroke={color} strokeWidth={5} />
          ))}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZE_PT,
    height: SIZE_PT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.m,
  },
});

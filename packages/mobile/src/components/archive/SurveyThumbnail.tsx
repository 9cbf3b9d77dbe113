// A small drawing of a survey's path or floor plan, or else its type's icon.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, type PathProps } from 'react-native-svg';

import { useDesignTokens } from '../../context/DesignTokensContext';
import type { SurveyType } from '../../models/survey';
import {
  THUMBNAIL_SIZE,
  type ThumbnailLayer,
} from '../../models/surveyPreview';
import { PATH_CASING_COLOR } from '../../services/analysis/pathSections';
import { RADII } from '../../theme/layout';
import { Icon } from '../common/Icon';
import { SURVEY_TYPE_ICONS } from '../signal/surveyTypeIcons';

interface SurveyThumbnailProps {
  surveyType: SurveyType;
  layers?: ThumbnailLayer[];
}

const SIZE_PT = 60;

const LAYER_STYLES: Record<ThumbnailLayer['kind'], PathProps> = {
  // Round ends would let the top colour cover its neighbours.
  line: { strokeWidth: 5, strokeLinecap: 'butt' },
  dashes: { strokeWidth: 2.5, strokeDasharray: [2, 6] },
  dots: { strokeWidth: 6 },
  outline: { strokeWidth: 1.5 },
};

export function SurveyThumbnail({
  surveyType,
  layers = [],
}: SurveyThumbnailProps): ReactElement {
  const { colors } = useDesignTokens();
  const casingPath = layers
    .filter(({ kind }) => kind === 'line' || kind === 'dots')
    .map(layer => layer.path)
    .join('');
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
          <Path d={casingPath} stroke={PATH_CASING_COLOR} strokeWidth={7} />
          {layers.map(({ kind, color, path }) => (
            <Path
              key={kind + color}
              d={path}
              stroke={color}
              {...LAYER_STYLES[kind]}
            />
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

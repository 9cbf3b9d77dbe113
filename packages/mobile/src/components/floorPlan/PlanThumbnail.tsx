// A plan's image at the start of a row, or an icon for a blank plan.
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { usePlanImageUri } from '../../hooks/floorPlan/usePlanImageUri';
import type { FloorPlan } from '../../models/floorPlan';
import { RADII } from '../../theme/layout';
import { IconTile } from '../common/IconTile';

const SIZE_PT = 44;

interface PlanThumbnailProps {
  floorPlan: FloorPlan;
}

export function PlanThumbnail({ floorPlan }: PlanThumbnailProps): ReactElement {
  const uri = usePlanImageUri(floorPlan.imageId);
  return uri === undefined ? (
    <IconTile icon={SquareDashed} size={SIZE_PT} />
  ) : (
    <Image source={{ uri }} style={styles.image} />
  );
}

const styles = StyleSheet.create({
  image: { width: SIZE_PT, height: SIZE_PT, borderRadius: RADII.s },
});

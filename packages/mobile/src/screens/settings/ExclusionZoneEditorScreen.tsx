// Sets an exclusion zone: a tap on the map places it, and a slider sizes it.
import type { Coordinate } from '@wavetrail/shared';
import Radius from 'lucide-react-native/icons/radius';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';

import { AppText } from '../../components/common/AppText';
import { ListGroup } from '../../components/common/ListGroup';
import { ScrollScreen } from '../../components/common/ScrollScreen';
import { SliderRow } from '../../components/common/SliderRow';
import { FormField } from '../../components/form/FormField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { BaseMap } from '../../components/map/BaseMap';
import { MapFrame } from '../../components/map/MapFrame';
import { useDesignTokens } from '../../context/DesignTokensContext';
import { useServices } from '../../context/ServicesContext';
import { UserFacingError } from '../../helpers/errors';
import { getBoundsAround } from '../../helpers/geometry';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormatter } from '../../hooks/useFormatter';
import { OVERVIEW_CAMERA } from '../../hooks/useMapCamera';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import {
  EXCLUSION_ZONE_RADIUS_RANGE_M,
  exclusionZoneSchema,
} from '../../models/exclusionZone';
import type { StackScreenProps } from '../../navigation/routes';

const DEFAULT_RADIUS_M = 300;
const formSchema = exclusionZoneSchema.pick({ name: true });

export function ExclusionZoneEditorScreen({
  navigation,
  route,
}: StackScreenProps<'ExclusionZoneEditor'>): ReactElement {
  const { exclusionZone } = route.params;
  const { exclusionZoneService, positionStore } = useServices();
  const { colors } = useDesignTokens();
  const { formatDistance } = useFormatter();
  const [initialCircle] = useState<{
    center: Coordinate | null;
    radiusM: number;
  }>({
    center: exclusionZone ?? positionStore.getState().position,
    radiusM: exclusionZone?.radiusM ?? DEFAULT_RADIUS_M,
  });
  const [circle, setCircle] = useState(initialCircle);
  const { center, radiusM } = circle;
  const [isSaved, setIsSaved] = useState(false);
  const camera = useMemo(
    () =>
      center
        ? { bounds: getBoundsAround(center, 1.8 * radiusM) }
        : OVERVIEW_CAMERA,
    [center, radiusM]
  );

  const form = useValidatedForm(
    formSchema,
    { name: exclusionZone?.name ?? '' },
    async ({ name }) => {
      if (!center) {
        throw new UserFacingError('Tap the map to place the area.');
      }
      const id = exclusionZone?.id ?? createUuid();
      await exclusionZoneService.saveZone({
        id,
        name,
        lat: center.lat,
        lon: center.lon,
        radiusM,
      });
      setIsSaved(true);
    }
  );

  // Leaving waits for the render that lifts the guard.
  useDiscardGuard(!isSaved && (form.isDirty || circle !== initialCircle));
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return (
    <ScrollScreen>
      <MapFrame>
        <BaseMap
          camera={camera}
          bottomInsetPt={0}
          circles={
            center
              ? [
                  {
                    id: 'zone',
                    center,
                    radiusM,
                    fillColor: colors.primaryOverlay,
                    strokeColor: colors.primaryText,
                    strokeWidth: 2,
                  },
                ]
              : []
          }
          markers={
            center
              ? [{ id: 'center', coordinate: center, color: colors.primary }]
              : []
          }
          onPress={coordinate => setCircle({ center: coordinate, radiusM })}
        />
      </MapFrame>
      <AppText variant="secondary" color="secondaryText">
        Tap the map to move the centre of the area.
      </AppText>
      <FormField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Home"
      />
      <ListGroup isInset>
        <SliderRow
          icon={Radius}
          title="Radius"
          range={EXCLUSION_ZONE_RADIUS_RANGE_M}
          step={50}
          value={radiusM}
          formatValue={formatDistance}
          onChange={value => setCircle({ center, radiusM: value })}
        />
      </ListGroup>
      <SubmitButton form={form} label="Save" />
    </ScrollScreen>
  );
}

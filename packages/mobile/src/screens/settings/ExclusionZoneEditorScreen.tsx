// Sets an exclusion zone: a tap on the map places it, and a slider sizes it.
import type { Coordinate } from '@wavetrail/shared';
import Radius from 'lucide-react-native/icons/radius';
import { useEffect, useState, type ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';

import { AppText } from '../../components/common/AppText';
import { ListGroup } from '../../components/common/ListGroup';
import { ScrollScreen } from '../../components/common/ScrollScreen';
import { SliderRow } from '../../components/common/SliderRow';
import { FormField } from '../../components/form/FormField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { ExclusionZoneMap } from '../../components/upload/ExclusionZoneMap';
import { useServices } from '../../context/ServicesContext';
import { UserFacingError } from '../../helpers/errors';
import { useDiscardGuard } from '../../hooks/common/useDiscardGuard';
import { useFormatter } from '../../hooks/common/useFormatter';
import { useValidatedForm } from '../../hooks/common/useValidatedForm';
import { useCurrentPosition } from '../../hooks/map/useCurrentPosition';
import {
  EXCLUSION_ZONE_RADIUS_RANGE_M,
  exclusionZoneSchema,
  isInExclusionZone,
} from '../../models/exclusionZone';
import type { StackScreenProps } from '../../navigation/routes';

const DEFAULT_RADIUS_M = 300;
const formSchema = exclusionZoneSchema.pick({ name: true });

function describePlacement(
  center: Coordinate | null,
  radiusM: number,
  position: Coordinate | null
): string {
  if (!center) {
    return 'No position yet. Tap the map to place the area.';
  }
  if (!position) {
    return 'Tap the map to move the area.';
  }
  const isInside = isInExclusionZone(position, [{ ...center, radiusM }]);
  return `You are ${isInside ? 'inside' : 'outside'} this area. Tap the map to move it.`;
}

export function ExclusionZoneEditorScreen({
  navigation,
  route,
}: StackScreenProps<'ExclusionZoneEditor'>): ReactElement {
  const { exclusionZone } = route.params;
  const { exclusionZoneService } = useServices();
  const { formatDistance } = useFormatter();
  const [selectedCenter, setSelectedCenter] = useState<Coordinate | null>(null);
  const [selectedRadiusM, setSelectedRadiusM] = useState<number | null>(null);
  const [isSaved, setIsSaved] = useState(false);

  // A new zone starts at the first current fix and does not follow later ones.
  const position = useCurrentPosition();
  const [firstPosition, setFirstPosition] = useState(position);
  if (position && !firstPosition) {
    setFirstPosition(position);
  }
  const center = selectedCenter ?? exclusionZone ?? firstPosition;
  const radiusM = selectedRadiusM ?? exclusionZone?.radiusM ?? DEFAULT_RADIUS_M;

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

  useDiscardGuard(
    !isSaved &&
      (form.isDirty || selectedCenter !== null || selectedRadiusM !== null)
  );
  // goBack must run after the render that disables the discard guard.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return (
    <ScrollScreen>
      <ExclusionZoneMap
        center={center}
        radiusM={radiusM}
        position={position}
        onCenterChange={setSelectedCenter}
      />
      <AppText variant="secondary" color="secondaryText">
        {describePlacement(center, radiusM, position)}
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
          onChange={setSelectedRadiusM}
        />
      </ListGroup>
      <SubmitButton form={form} label="Save" />
    </ScrollScreen>
  );
}

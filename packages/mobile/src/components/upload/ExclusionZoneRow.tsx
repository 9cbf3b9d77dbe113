// One exclusion zone in the list. A tap edits it.
import { useNavigation } from '@react-navigation/native';
import Shield from 'lucide-react-native/icons/shield';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { formatCoordinate } from '../../helpers/formatNumber';
import { useConfirmedAction } from '../../hooks/common/useAction';
import { useFormatter } from '../../hooks/common/useFormatter';
import type { ExclusionZone } from '../../models/exclusionZone';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { RoundButton } from '../common/RoundButton';

interface ExclusionZoneRowProps {
  zone: ExclusionZone;
  onDeleted(): void;
}

export function ExclusionZoneRow({
  zone,
  onDeleted,
}: ExclusionZoneRowProps): ReactElement {
  const { exclusionZoneService } = useServices();
  const { formatDistance } = useFormatter();
  const navigation = useNavigation();
  const deletion = useConfirmedAction(
    {
      title: `Delete “${zone.name}”?`,
      message:
        'Later uploads to a fleet will include readings in this area. Those that you have already recorded here never go to the community map.',
      confirmLabel: 'Delete',
      isDestructive: true,
    },
    async () => {
      await exclusionZoneService.deleteZone(zone.id);
      onDeleted();
    }
  );
  return (
    <ListRow
      leading={<IconTile icon={Shield} />}
      title={zone.name}
      subtitle={`${formatDistance(zone.radiusM)} around ${formatCoordinate(zone)}`}
      onPress={() =>
        navigation.navigate('ExclusionZoneEditor', { exclusionZone: zone })
      }
      accessory={
        <RoundButton
          icon={Trash}
          label={`Delete ${zone.name}`}
          onPress={deletion.run}
        />
      }
    />
  );
}

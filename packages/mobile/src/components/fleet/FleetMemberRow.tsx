// One member of the fleet, with the owner's Remove action.
import type { FleetMember } from '@wavetrail/shared';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { formatDate } from '../../helpers/formatTime';
import { useConfirmedAction } from '../../hooks/common/useAction';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

interface FleetMemberRowProps {
  member: FleetMember;
  onChange(): void;
}

export function FleetMemberRow({
  member,
  onChange,
}: FleetMemberRowProps): ReactElement {
  const { fleetOwnerService } = useServices();
  const removal = useConfirmedAction(
    {
      title: `Remove ${member.displayName}?`,
      message:
        'They lose access to the fleet and the PIN changes. Their uploads stay.',
      confirmLabel: 'Remove',
      isDestructive: true,
    },
    () => fleetOwnerService.removeMember(member.uid).finally(onChange)
  );
  return (
    <ListRow
      leading={<IconTile icon={UserRound} />}
      title={member.displayName}
      subtitle={`Joined ${formatDate(Date.parse(member.joinedAt))}`}
      accessory={
        member.role === 'owner' ? (
          <Badge tone="neutral" label="Owner" />
        ) : (
          <Button
            label="Remove"
            accessibilityLabel={`Remove ${member.displayName}`}
            variant="destructive"
            isPending={removal.isPending}
            onPress={removal.run}
          />
        )
      }
    />
  );
}

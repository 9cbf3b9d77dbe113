// One member of the fleet and their activity, with the owner's Remove action.
import type { FleetMember } from '@wavetrail/shared';
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { formatDate } from '../../helpers/formatTime';
import { useConfirmedAction } from '../../hooks/common/useAction';
import { describeActivity } from '../../services/fleet/describeFleet';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';

interface FleetMemberRowProps {
  member: FleetMember;
  /** The result of useMemberName. */
  name: string;
  onChange(): void;
}

export function FleetMemberRow({
  member,
  name,
  onChange,
}: FleetMemberRowProps): ReactElement {
  const { fleetOwnerService } = useServices();
  const removal = useConfirmedAction(
    {
      title: `Remove ${name}?`,
      message:
        'They lose access to the fleet and the PIN changes. Their uploads stay.',
      confirmLabel: 'Remove',
      isDestructive: true,
    },
    () => fleetOwnerService.removeMember(member.uid).finally(onChange)
  );
  const isOwner = member.role === 'owner';
  return (
    <ListRow
      title={name}
      subtitle={`${describeActivity(member)}\nJoined ${formatDate(Date.parse(member.joinedAt))}`}
      titleBadge={isOwner && <Badge tone="neutral" label="Owner" />}
      button={
        !isOwner && (
          <Button
            label="Remove"
            accessibilityLabel={`Remove ${name}`}
            variant="destructive"
            isPending={removal.isPending}
            onPress={removal.run}
          />
        )
      }
    />
  );
}

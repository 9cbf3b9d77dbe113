// The user's fleet: its totals, the owner's actions, its uploads and leaving it.
import { useNavigation } from '@react-navigation/native';
import type { Fleet } from '@wavetrail/shared';
import KeyRound from 'lucide-react-native/icons/key-round';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';

import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { UploadQueueList } from '../upload/UploadQueueList';
import { FleetCard } from './FleetCard';
import { FleetExitButton } from './FleetExitButton';
import { FleetUploadSection } from './FleetUploadSection';
import { FormerUploadsRow } from './FormerUploadsRow';
import { InvitationPanel } from './InvitationPanel';

interface FleetOverviewProps {
  fleet: Fleet;
}

export function FleetOverview({ fleet }: FleetOverviewProps): ReactElement {
  const navigation = useNavigation();
  const [isInvitationShown, setIsInvitationShown] = useState(
    fleet.memberCount === 1
  );

  return (
    <>
      <FleetCard fleet={fleet} />
      {fleet.role === 'owner' && (
        <ListGroup isInset>
          <ListRow
            icon={Users}
            title="Members"
            hasChevron
            onPress={() => navigation.navigate('FleetMembers')}
          />
          <ListRow
            icon={KeyRound}
            title={`${isInvitationShown ? 'Hide' : 'Show'} token and PIN`}
            isExpanded={isInvitationShown}
            onPress={() => setIsInvitationShown(!isInvitationShown)}
          />
          {isInvitationShown && <InvitationPanel />}
        </ListGroup>
      )}
      <UploadQueueList />
      <FleetUploadSection fleetId={fleet.id} />
      <FormerUploadsRow />
      <FleetExitButton fleet={fleet} />
    </>
  );
}

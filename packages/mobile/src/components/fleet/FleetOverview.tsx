// The user's fleet: its size, the owner's actions, its uploads and leaving it.
import { useNavigation } from '@react-navigation/native';
import { MAX_FLEET_MEMBER_COUNT, type Fleet } from '@wavetrail/shared';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useConfirmedAction } from '../../hooks/common/useAction';
import type { Confirmation } from '../../platform/Platform';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { HeadlineCard } from '../common/HeadlineCard';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { UploadQueueList } from '../upload/UploadQueueList';
import { CapacityMeter } from './CapacityMeter';
import { FleetUploadList } from './FleetUploadList';
import { InvitationPanel } from './InvitationPanel';

interface FleetOverviewProps {
  fleet: Fleet;
}

const DELETE_CONFIRMATION: Confirmation = {
  title: 'Delete this fleet?',
  message:
    'Every member is removed, and the fleet’s uploads and heatmap are deleted for good. Surveys on members’ phones stay.',
  confirmLabel: 'Delete fleet',
  isDestructive: true,
};

const LEAVE_CONFIRMATION: Confirmation = {
  title: 'Leave this fleet?',
  message:
    'The fleet heatmap leaves this phone. Your uploads stay with the fleet unless you withdraw them first.',
  confirmLabel: 'Leave',
  isDestructive: true,
};

export function FleetOverview({ fleet }: FleetOverviewProps): ReactElement {
  const { fleetService } = useServices();
  const navigation = useNavigation();
  const isOwner = fleet.role === 'owner';
  const [isInvitationShown, setIsInvitationShown] = useState(
    fleet.memberCount === 1
  );
  const exitConfirmation = isOwner ? DELETE_CONFIRMATION : LEAVE_CONFIRMATION;
  const exit = useConfirmedAction(exitConfirmation, () =>
    isOwner ? fleetService.deleteFleet() : fleetService.leaveFleet()
  );

  return (
    <>
      <HeadlineCard>
        <AppText variant="section" color="headlineSecondaryText">
          {isOwner ? 'You own this fleet' : 'You are a member'}
        </AppText>
        <AppText
          role="heading"
          variant={fleet.name.length > 24 ? 'title' : 'display'}
          color="headlineText"
        >
          {fleet.name}
        </AppText>
        <CapacityMeter memberCount={fleet.memberCount} />
        <AppText color="headlineSecondaryText">
          {`${fleet.memberCount} of ${MAX_FLEET_MEMBER_COUNT} members`}
        </AppText>
      </HeadlineCard>
      {isOwner && (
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
            onPress={() => setIsInvitationShown(!isInvitationShown)}
          />
          {isInvitationShown && <InvitationPanel />}
        </ListGroup>
      )}
      <UploadQueueList />
      <FleetUploadList fleet={fleet} />
      <Button
        label={exitConfirmation.confirmLabel}
        icon={isOwner ? Trash : LogOut}
        variant="destructive"
        isPending={exit.isPending}
        onPress={exit.run}
      />
    </>
  );
}

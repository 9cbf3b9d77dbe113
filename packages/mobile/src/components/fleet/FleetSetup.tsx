// For a user without a fleet: the choice between creating and joining one.
import { MAX_FLEET_MEMBER_COUNT } from '@wavetrail/shared';
import KeyRound from 'lucide-react-native/icons/key-round';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';
import { SelectableCard } from '../common/SelectableCard';
import { CreateFleetForm } from './CreateFleetForm';
import { JoinFleetForm } from './JoinFleetForm';

export function FleetSetup(): ReactElement {
  const [isJoining, setIsJoining] = useState(false);
  const formerFleetName = useStore(
    useServices().fleetStore,
    state => state.removedFromFleetName
  );
  return (
    <>
      {formerFleetName !== null && (
        <Notice
          tone="info"
          message={`You are no longer a member of “${formerFleetName}”. Your own surveys are still on this phone.`}
        />
      )}
      <AppText color="secondaryText">
        {`A fleet pools the surveys of up to ${MAX_FLEET_MEMBER_COUNT} people into one heatmap that only its members can see.`}
      </AppText>
      <SelectableCard
        icon={Users}
        title="Create"
        description="Start a fleet and invite your team."
        isSelected={!isJoining}
        onPress={() => setIsJoining(false)}
      />
      <SelectableCard
        icon={KeyRound}
        title="Join"
        description="Use the token and PIN from its owner."
        isSelected={isJoining}
        onPress={() => setIsJoining(true)}
      />
      {isJoining ? <JoinFleetForm /> : <CreateFleetForm />}
    </>
  );
}

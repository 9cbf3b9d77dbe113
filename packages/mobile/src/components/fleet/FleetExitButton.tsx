// The Delete fleet button of an owner, or the Leave button of a member.
import type { Fleet } from '@wavetrail/shared';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { formatCount } from '../../helpers/formatNumber';
import { useAction, useConfirmedAction } from '../../hooks/common/useAction';
import type { Confirmation } from '../../platform/Platform';
import { ActionMenu } from '../common/ActionMenu';
import { Button } from '../common/Button';

const DELETE_CONFIRMATION: Confirmation = {
  title: 'Delete this fleet?',
  message:
    'Every member is removed, and the fleet’s uploads and heatmap are deleted for good. Surveys on members’ phones stay.',
  confirmLabel: 'Delete fleet',
  isDestructive: true,
};

const LEAVE_CONFIRMATION: Confirmation = {
  title: 'Leave this fleet?',
  message: 'The fleet heatmap leaves this phone. Your own surveys stay on it.',
  confirmLabel: 'Leave',
  isDestructive: true,
};

function DeleteFleetButton(): ReactElement {
  const { fleetService } = useServices();
  const deletion = useConfirmedAction(DELETE_CONFIRMATION, () =>
    fleetService.deleteFleet()
  );
  return (
    <Button
      label="Delete fleet"
      icon={Trash}
      variant="destructive"
      isPending={deletion.isPending}
      onPress={deletion.run}
    />
  );
}

function LeaveFleetButton(): ReactElement {
  const { platform, fleetService, fleetUploadService } = useServices();
  // The menu is open while `uploadCount` is above 0.
  const [uploadCount, setUploadCount] = useState(0);
  const leaving = useAction((withdrawUploads: boolean) =>
    fleetService.leaveFleet({ withdrawUploads })
  );
  const prompt = useAction(async () => {
    const ownUploadCount = await fleetUploadService.countOwnUploads();
    setUploadCount(ownUploadCount);
    if (
      ownUploadCount === 0 &&
      (await platform.showConfirmation(LEAVE_CONFIRMATION))
    ) {
      await leaving.run(false);
    }
  });
  return (
    <>
      <Button
        label="Leave"
        icon={LogOut}
        variant="destructive"
        isPending={prompt.isPending || leaving.isPending}
        onPress={prompt.run}
      />
      {uploadCount > 0 && (
        <ActionMenu
          title={LEAVE_CONFIRMATION.title}
          description={`You have ${formatCount(uploadCount, 'upload')} in it. Either way, your surveys stay on this phone.`}
          actions={[
            {
              label: 'Leave and keep my uploads',
              description:
                'The fleet still sees them. You can withdraw them later.',
              icon: LogOut,
              onPress: () => leaving.run(false),
            },
            {
              label: 'Leave and withdraw my uploads',
              description: 'Their readings leave the fleet heatmap.',
              icon: CloudOff,
              isDestructive: true,
              onPress: () => leaving.run(true),
            },
          ]}
          onClose={() => setUploadCount(0)}
        />
      )}
    </>
  );
}

export function FleetExitButton({ fleet }: { fleet: Fleet }): ReactElement {
  return fleet.role === 'owner' ? <DeleteFleetButton /> : <LeaveFleetButton />;
}

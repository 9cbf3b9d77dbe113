// The actions on an upload: Export and, for its author or the owner, Withdraw.
import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import type { ToolbarAction } from '../../hooks/common/ToolbarAction';
import { useConfirmedAction } from '../../hooks/common/useAction';
import type { HeatPreset } from '../../hooks/heatmap/useHeatSelection';
import type { FleetUpload } from '../../models/fleetUpload';
import { BottomBar } from '../common/BottomBar';
import { Toolbar } from '../common/Toolbar';

interface UploadToolbarProps {
  upload: FleetUpload;
  preset: HeatPreset;
}

export function UploadToolbar({
  upload,
  preset,
}: UploadToolbarProps): ReactElement {
  const { fleetUploadService, fleetStore, accountStore } = useServices();
  const navigation = useNavigation();
  const isOwner = useStore(fleetStore, state => state.fleet?.role === 'owner');
  const isAuthor = useStore(
    accountStore,
    state => state.user?.id === upload.uploadedBy.uid
  );
  const withdrawal = useConfirmedAction(
    {
      title: `Withdraw “${upload.name}”?`,
      message:
        'Its readings leave the fleet heatmap. The survey stays on the phone that uploaded it.',
      confirmLabel: 'Withdraw',
      isDestructive: true,
    },
    async () => {
      await fleetUploadService.withdrawUpload(upload);
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }
  );

  const actions: ToolbarAction[] = [
    {
      label: 'Export squares',
      icon: Share2,
      onPress: () =>
        navigation.navigate('HeatExport', { preset, uploadName: upload.name }),
    },
  ];
  if (isOwner || isAuthor) {
    actions.push({
      label: 'Withdraw',
      icon: CloudOff,
      isDestructive: true,
      isPending: withdrawal.isPending,
      onPress: withdrawal.run,
    });
  }
  return (
    <BottomBar>
      <Toolbar actions={actions} />
    </BottomBar>
  );
}

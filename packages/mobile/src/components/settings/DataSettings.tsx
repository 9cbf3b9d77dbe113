// The two actions that delete data, each saying what goes and what stays.
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useConfirmedAction } from '../../hooks/common/useAction';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

interface DataSettingsProps {
  hasAccount: boolean;
}

export function DataSettings({ hasAccount }: DataSettingsProps): ReactElement {
  const { accountService, clearLocalData } = useServices();
  const showToast = useToast();
  const localDeletion = useConfirmedAction(
    {
      title: 'Clear local data?',
      message:
        'Every survey on this phone, including one that is recording, your heatmap and queued uploads are deleted for good. Your settings, private areas, account and past uploads stay.',
      confirmLabel: 'Clear',
      isDestructive: true,
    },
    async () => {
      await clearLocalData();
      showToast({ tone: 'success', text: 'Local data cleared.' });
    }
  );
  const accountDeletion = useConfirmedAction(
    {
      title: 'Delete account and cloud data?',
      message:
        'Your account, fleet membership, uploads and any fleet you own are deleted for good. Your surveys and private areas stay on this phone until you delete them. Community averages stay too, as they can’t be traced to you.',
      confirmLabel: 'Delete account',
      isDestructive: true,
    },
    async () => {
      await accountService.deleteAccount();
      showToast({ tone: 'success', text: 'Account and cloud data deleted.' });
    }
  );
  return (
    <Section title="Your data">
      <ListGroup isInset>
        <ListRow
          icon={Trash}
          title="Clear local data"
          isDestructive
          trailing={localDeletion.isPending && <ActivityIndicator />}
          onPress={localDeletion.run}
        />
        {hasAccount && (
          <ListRow
            icon={CloudOff}
            title="Delete account and cloud data"
            isDestructive
            trailing={accountDeletion.isPending && <ActivityIndicator />}
            onPress={accountDeletion.run}
          />
        )}
      </ListGroup>
    </Section>
  );
}

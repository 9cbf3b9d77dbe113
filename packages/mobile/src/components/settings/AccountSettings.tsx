// Who is signed in, with the account's actions, or the way to sign in.
import { useNavigation } from '@react-navigation/native';
import type { User } from '@wavetrail/shared';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useConfirmedAction } from '../../hooks/common/useAction';
import { getMemberTag } from '../../services/fleet/memberNames';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

interface AccountSettingsProps {
  user: User | null;
}

export function AccountSettings({ user }: AccountSettingsProps): ReactElement {
  const { accountService } = useServices();
  const navigation = useNavigation();
  const signOut = useConfirmedAction(
    {
      title: 'Sign out?',
      message:
        'Your surveys and private areas stay on this phone. The fleet heatmap, its token and PIN and any queued uploads leave it, and community contribution turns off.',
      confirmLabel: 'Sign out',
    },
    () => accountService.signOut()
  );

  if (!user) {
    return (
      <ListGroup isInset>
        <ListRow
          icon={UserRound}
          title="Sign in"
          subtitle="For fleets and the community map. Your surveys stay on this phone."
          hasChevron
          onPress={() => navigation.navigate('SignIn', { isNewAccount: false })}
        />
      </ListGroup>
    );
  }
  return (
    <ListGroup isInset>
      <ListRow
        icon={UserRound}
        title={user.displayName}
        subtitle={user.email}
        value={getMemberTag(user.id)}
      />
      <ListRow
        icon={KeyRound}
        title="Change password"
        hasChevron
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <ListRow icon={LogOut} title="Sign out" onPress={signOut.run} />
    </ListGroup>
  );
}

// Formats names that are unique within a list, with "(you)" after the user's own.
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import {
  getMemberName,
  type NamedUser,
} from '../../services/fleet/memberNames';

export function useMemberName(users: NamedUser[]): (user: NamedUser) => string {
  const currentUser = useStore(useServices().accountStore, state => state.user);
  // The current user's name counts as a duplicate even if `users` omits it.
  const knownUsers = currentUser
    ? [...users, { uid: currentUser.id, displayName: currentUser.displayName }]
    : users;
  return user => {
    const name = getMemberName(user, knownUsers);
    return user.uid === currentUser?.id ? `${name} (you)` : name;
  };
}

// Names one of a list of people, and marks the user among them.
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import { getMemberName, type Person } from '../../services/fleet/memberNames';

export function useMemberName(people: Person[]): (person: Person) => string {
  const user = useStore(useServices().accountStore, state => state.user);
  // The user can have a namesake in a list that they are not in themselves.
  const knownPeople = user
    ? [...people, { uid: user.id, displayName: user.displayName }]
    : people;
  return person => {
    const name = getMemberName(person, knownPeople);
    return person.uid === user?.id ? `${name} (you)` : name;
  };
}

// Names the people in a fleet, so that two with one display name differ.

export interface Person {
  uid: string;
  displayName: string;
}

const TAG_LENGTH = 4;

/** It derives from the account's id, so it is the same on every phone and screen. */
export function getMemberTag(uid: string, length: number = TAG_LENGTH): string {
  return `#${uid.slice(0, length).toUpperCase()}`;
}

function normalizeName({ displayName }: Person): string {
  return displayName.normalize('NFKC').replace(/\s+/g, ' ').toLowerCase();
}

/** Adds the tag of `person` if another of `people` has the same name. */
export function getMemberName(person: Person, people: Person[]): string {
  const { uid, displayName } = person;
  const namesakes = people.filter(
    other => other.uid !== uid && normalizeName(other) === normalizeName(person)
  );
  if (namesakes.length === 0) {
    return displayName;
  }
  let tagLength = TAG_LENGTH;
  while (
    namesakes.some(other => other.uid.startsWith(uid.slice(0, tagLength)))
  ) {
    tagLength += 1;
  }
  return `${displayName} ${getMemberTag(uid, tagLength)}`;
}

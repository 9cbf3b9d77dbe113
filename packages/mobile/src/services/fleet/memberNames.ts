// Disambiguates users who have the same display name.

export interface NamedUser {
  uid: string;
  displayName: string;
}

const TAG_LENGTH = 4;

/** The tag is a prefix of `uid`, so every phone and screen shows the same one. */
export function getMemberTag(uid: string, length: number = TAG_LENGTH): string {
  return `#${uid.slice(0, length).toUpperCase()}`;
}

function normalizeName({ displayName }: NamedUser): string {
  return displayName.normalize('NFKC').replace(/\s+/g, ' ').toLowerCase();
}

/** Adds the tag of `user` if another of `users` has the same name. */
export function getMemberName(user: NamedUser, users: NamedUser[]): string {
  const { uid, displayName } = user;
  const sameNameUsers = users.filter(
    other => other.uid !== uid && normalizeName(other) === normalizeName(user)
  );
  if (sameNameUsers.length === 0) {
    return displayName;
  }
  let tagLength = TAG_LENGTH;
  while (
    sameNameUsers.some(other => other.uid.startsWith(uid.slice(0, tagLength)))
  ) {
    tagLength += 1;
  }
  return `${displayName} ${getMemberTag(uid, tagLength)}`;
}

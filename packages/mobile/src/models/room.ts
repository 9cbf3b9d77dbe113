// A room is the name that point measurements share, in any letter case.
import { groups } from 'd3-array';

interface RoomMember {
  roomName: string | null;
}

function getRoomKey(roomName: string | null): string | null {
  return roomName && roomName.toLowerCase().replace(/\s+/g, ' ');
}

export function isSameRoom(
  firstName: string | null,
  secondName: string | null
): boolean {
  return getRoomKey(firstName) === getRoomKey(secondName);
}

/** Each room has the spelling of its first member. */
export function groupByRoom<Member extends RoomMember>(
  members: Member[]
): [roomName: string | null, members: Member[]][] {
  return groups(members, ({ roomName }) => getRoomKey(roomName)).map(
    ([, roomMembers]) => [roomMembers[0].roomName, roomMembers]
  );
}

// Makes the map follow a playing replay again, after the user has moved it.
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { ReplayStore } from '../../hooks/replay/useReplay';
import { RoundButton } from '../common/RoundButton';

interface ReplayFollowButtonProps {
  replayStore: ReplayStore;
}

export function ReplayFollowButton({
  replayStore,
}: ReplayFollowButtonProps): ReactElement | null {
  const isShown = useStore(
    replayStore,
    state => state.isPlaying && !state.isFollowed
  );
  return isShown ? (
    <RoundButton
      icon={LocateFixed}
      label="Follow the replay"
      isFloating
      onPress={() => replayStore.getState().setIsFollowed(true)}
    />
  ) : null;
}

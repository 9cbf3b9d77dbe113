// Play and pause, the scrubber and the replay speed.
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { createTimeScale } from '../../services/analysis/timeAxis';
import { SPACING } from '../../theme/layout';
import { RoundButton } from '../common/RoundButton';
import { SegmentedControl } from '../common/SegmentedControl';
import { ValueSlider } from '../common/ValueSlider';
import type { ReplayProps } from './ReplayProps';

const SPEED_OPTIONS = [1, 4, 16].map(value => ({ value, label: `${value}×` }));

export function ReplayControls({
  analysis: { displayPoints: points, idlePeriods },
  replayStore,
}: ReplayProps): ReactElement {
  const startTimeMs = points[0].t;
  const endTimeMs = points[points.length - 1].t;
  const replay = useStore(replayStore);
  const { timeMs, isPlaying, speed } = replay;
  const getFraction = useMemo(
    () => createTimeScale([startTimeMs, endTimeMs], idlePeriods),
    [startTimeMs, endTimeMs, idlePeriods]
  );

  function togglePlayback(): void {
    if (isPlaying) {
      replay.pausePlayback();
    } else {
      replay.startPlayback(timeMs >= endTimeMs ? startTimeMs : timeMs);
    }
  }

  return (
    <View style={styles.controls}>
      <RoundButton
        icon={isPlaying ? Pause : Play}
        label={isPlaying ? 'Pause replay' : 'Play replay'}
        isHighlighted
        onPress={togglePlayback}
      />
      <View style={styles.scrubber}>
        <ValueSlider
          label="Replay position"
          tapToSeek
          // Without a step, Android's slider has only 128 positions.
          step={0.001}
          value={getFraction(timeMs)}
          onSlidingStart={replay.pausePlayback}
          onValueChange={fraction => {
            if (!replayStore.getState().isPlaying) {
              replay.seekToTime(getFraction.invert(fraction));
            }
          }}
        />
      </View>
      <SegmentedControl
        title="Replay speed"
        options={SPEED_OPTIONS}
        value={speed}
        onChange={replay.setSpeed}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.s,
  },
  scrubber: { flexGrow: 1, flexBasis: 110 },
});

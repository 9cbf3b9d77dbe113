// The replay's time and speed. They are in a store, so that only the marker and
// the replay panel render on each frame.
import { useEffect, useState } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import type { SurveyPoint } from '../../models/series';
import { advanceReplayTime } from '../../services/analysis/replay';
import { useIsVisible } from '../common/useIsVisible';

const FRAME_INTERVAL_MS = 40;
/** Keeps a stalled timer or a clock change from skipping part of the replay. */
const MAX_FRAME_DURATION_MS = 1000;

interface ReplayState {
  timeMs: number;
  isPlaying: boolean;
  speed: number;
  startPlayback(timeMs: number): void;
  pausePlayback(): void;
  /** Pauses playback at `timeMs`. */
  seekToTime(timeMs: number): void;
  setSpeed(speed: number): void;
}

export type ReplayStore = StoreApi<ReplayState>;

function createReplayStore(startTimeMs: number): ReplayStore {
  return createStore<ReplayState>(setState => ({
    timeMs: startTimeMs,
    isPlaying: false,
    speed: 1,
    startPlayback: timeMs => setState({ timeMs, isPlaying: true }),
    pausePlayback: () => setState({ isPlaying: false }),
    seekToTime: timeMs => setState({ timeMs, isPlaying: false }),
    setSpeed: speed => setState({ speed }),
  }));
}

/** `points` must not be empty. */
export function useReplay(points: SurveyPoint[]): ReplayStore {
  const [store] = useState(() => createReplayStore(points[0].t));
  const isPlaying = useStore(store, state => state.isPlaying);
  const isVisible = useIsVisible();

  useEffect(() => {
    if (!isPlaying || !isVisible) {
      return;
    }
    let lastFrameAt = Date.now();
    const timer = setInterval(() => {
      const frameAt = Date.now();
      const elapsedMs = Math.min(
        Math.abs(frameAt - lastFrameAt),
        MAX_FRAME_DURATION_MS
      );
      lastFrameAt = frameAt;
      const state = store.getState();
      const timeMs = advanceReplayTime(
        points,
        state.timeMs,
        elapsedMs * state.speed
      );
      store.setState({
        timeMs,
        isPlaying: state.isPlaying && timeMs < points[points.length - 1].t,
      });
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [store, points, isPlaying, isVisible]);

  return store;
}

// The replay's time and speed. They are in a store, so that only the marker and
// the replay panel render on each frame.
import { useEffect, useState } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import { advanceReplayTime } from '../../services/analysis/replay';
import type { SurveyAnalysis } from '../../services/analysis/SurveyAnalyzer';
import { skipIdlePeriod } from '../../services/analysis/timeAxis';
import { useIsVisible } from '../common/useIsVisible';

const FRAME_INTERVAL_MS = 40;
/** Keeps a stalled timer or a clock change from skipping part of the replay. */
const MAX_FRAME_DURATION_MS = 1000;

interface ReplayState {
  timeMs: number;
  isPlaying: boolean;
  speed: number;
  /** True from playing or seeking until the user moves the map. */
  isFollowed: boolean;
  startPlayback(timeMs: number): void;
  pausePlayback(): void;
  /** Pauses playback at `timeMs`. */
  seekToTime(timeMs: number): void;
  setSpeed(speed: number): void;
  setIsFollowed(isFollowed: boolean): void;
}

export type ReplayStore = StoreApi<ReplayState>;

function createReplayStore(startTimeMs: number): ReplayStore {
  return createStore<ReplayState>(setState => ({
    timeMs: startTimeMs,
    isPlaying: false,
    speed: 1,
    isFollowed: false,
    startPlayback: timeMs =>
      setState({ timeMs, isPlaying: true, isFollowed: true }),
    pausePlayback: () => setState({ isPlaying: false }),
    seekToTime: timeMs =>
      setState({ timeMs, isPlaying: false, isFollowed: true }),
    setSpeed: speed => setState({ speed }),
    setIsFollowed: isFollowed => setState({ isFollowed }),
  }));
}

/** `displayPoints` must not be empty. */
export function useReplay({
  displayPoints: points,
  idlePeriods,
}: SurveyAnalysis): ReplayStore {
  const [store] = useState(() => createReplayStore(points[0].t));
  const isPlaying = useStore(store, state => state.isPlaying);
  const isVisible = useIsVisible();

  // A trim can cut off the part that the replay is in.
  useEffect(() => {
    const endTimeMs = points[points.length - 1].t;
    store.setState(({ timeMs }) => ({
      timeMs: Math.min(Math.max(timeMs, points[0].t), endTimeMs),
    }));
  }, [store, points]);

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
      const timeMs = skipIdlePeriod(
        advanceReplayTime(points, state.timeMs, elapsedMs * state.speed),
        idlePeriods
      );
      store.setState({
        timeMs,
        isPlaying: state.isPlaying && timeMs < points[points.length - 1].t,
      });
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [store, points, idlePeriods, isPlaying, isVisible]);

  return store;
}

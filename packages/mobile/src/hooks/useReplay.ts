// The replay's time and speed. They are in a store, so that only the marker and
// the replay panel render on each frame.
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import { advanceReplayTime } from '../helpers/replay';
import type { SurveyPoint } from '../models/series';

const FRAME_INTERVAL_MS = 40;
/** After the app was in the background, the replay resumes where it was. */
const MAX_FRAME_DURATION_MS = 1000;

interface ReplayState {
  timeMs: number;
  isPlaying: boolean;
  speed: number;
}

export type ReplayStore = StoreApi<ReplayState>;

/** `points` must not be empty. */
export function useReplay(points: SurveyPoint[]): ReplayStore {
  const [store] = useState(() =>
    createStore<ReplayState>(() => ({
      timeMs: points[0].t,
      isPlaying: false,
      speed: 1,
    }))
  );
  const isPlaying = useStore(store, state => state.isPlaying);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isPlaying || !isFocused) {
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
  }, [store, points, isPlaying, isFocused]);

  return store;
}

// Loads a survey CSV in place of the town, and shows the replay's progress.
import { useRef, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { parseRecording } from '../../simulation/parseRecording';
import type { RecordingFeed } from '../../simulation/RecordingFeed';
import type { SimulatedEnvironment } from '../../simulation/SimulatedEnvironment';
import { usePolledValue } from '../usePolledValue';

/** The recording is kept in localStorage, whose quota is about 5 MB. */
const MAX_FILE_SIZE_MB = 4;

interface RecordingSectionProps {
  environment: SimulatedEnvironment;
}

function describeReplay(feed: RecordingFeed | null): string {
  if (!feed) {
    return 'Or replay a survey CSV.';
  }
  const { emittedCount, totalCount, isFinished } = feed.getProgress();
  if (emittedCount === 0) {
    return `Start a 1 s ${feed.getCurrentRow().type} survey.`;
  }
  return isFinished
    ? `Replayed all ${totalCount} readings.`
    : `Reading ${emittedCount} of ${totalCount}`;
}

export function RecordingSection({
  environment,
}: RecordingSectionProps): ReactNode {
  const { store } = environment;
  const recording = useStore(store, settings => settings.recording);
  const status = usePolledValue(() =>
    describeReplay(environment.recordingFeed)
  );
  const inputRef = useRef<HTMLInputElement>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function loadFile(file: File): Promise<void> {
    try {
      if (file.size > MAX_FILE_SIZE_MB * 1_000_000) {
        throw new Error(`The size limit is ${MAX_FILE_SIZE_MB} MB.`);
      }
      const csv = await file.text();
      // Throws before a malformed file can reach the persisted store.
      parseRecording(csv);
      store.setState({ recording: { name: file.name, csv } });
      setErrorMessage(null);
    } catch (error) {
      setErrorMessage(`Cannot load ${file.name}. ${(error as Error).message}`);
    }
  }

  return (
    <section>
      <h2>Signal source</h2>
      <div className="panel-status">
        <p>
          {recording?.name ?? 'Simulated town'}
          <small>{status}</small>
        </p>
        {recording ? (
          <button onClick={() => store.setState({ recording: null })}>
            Unload
          </button>
        ) : (
          <button onClick={() => environment.townFeed.restartRoute()}>
            Restart route
          </button>
        )}
        <button onClick={() => inputRef.current?.click()}>
          Load recording
        </button>
      </div>
      {errorMessage && <p role="alert">{errorMessage}</p>}
      <input
        ref={inputRef}
        type="file"
        accept=".csv"
        hidden
        onChange={({ target }) => {
          loadFile(target.files![0]);
          // Lets the same file be chosen again.
          target.value = '';
        }}
      />
    </section>
  );
}

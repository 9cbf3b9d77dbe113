// Draws a status bar and a home bar in the safe-area insets.
import { format } from 'date-fns';
import type { ReactNode } from 'react';

import type { Clock } from '../../src/platform/Clock';
import { usePolledValue } from './usePolledValue';

export function SystemBars({ clock }: { clock: Clock }): ReactNode {
  const time = usePolledValue(() => format(clock.getTimeMs(), 'HH:mm'));
  return (
    <>
      <div className="status-bar" data-time={time} aria-hidden>
        <svg width="52" height="12" fill="currentColor">
          <path d="M0 8h3v4H0zM5 6h3v6H5zM10 3h3v9h-3zM15 0h3v12h-3zM50 4h2v4h-2z" />
          <rect x="26" width="23" height="12" rx="3.5" />
        </svg>
      </div>
      <div className="home-bar" />
    </>
  );
}

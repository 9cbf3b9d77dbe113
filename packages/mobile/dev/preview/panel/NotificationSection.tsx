// Shows the notification that Android's foreground service would post.
import type { ReactNode } from 'react';

import type { FakeForegroundService } from '../../fakes/FakeForegroundService';
import { usePolledValue } from '../usePolledValue';

interface NotificationSectionProps {
  service: FakeForegroundService;
}

export function NotificationSection({
  service,
}: NotificationSectionProps): ReactNode {
  const state = usePolledValue(() => service.state);
  return (
    <section>
      <h2>Android notification</h2>
      <div className="panel-status">
        <p>
          {state?.notificationTitle ?? 'None'}
          <small>
            {state?.notificationText ?? 'Appears while the app is recording.'}
          </small>
        </p>
        {state?.isBackgroundLoggingEnabled && (
          <button onClick={() => service.stopListeners.emit()}>Stop</button>
        )}
      </div>
    </section>
  );
}

// The stand-in for Alert.alert, which does nothing in react-native-web.
import { createRoot } from 'react-dom/client';

import type { Confirmation } from '../../../src/platform/Platform';
import { SystemDialog } from './SystemDialog';

export async function showConfirmation({
  message,
  ...dialogProps
}: Confirmation): Promise<boolean> {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  const isConfirmed = await new Promise<boolean>(resolve =>
    root.render(
      <SystemDialog
        {...dialogProps}
        role="alertdialog"
        onConfirm={() => resolve(true)}
        onCancel={() => resolve(false)}
      >
        <p>{message}</p>
      </SystemDialog>
    )
  );
  root.unmount();
  container.remove();
  return isConfirmed;
}

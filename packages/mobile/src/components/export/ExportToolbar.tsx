// A toolbar, replaced by a progress notice during an export. It is not a modal,
// because iOS cannot present the share sheet while a modal is appearing.
import type { ReactElement } from 'react';

import type { ToolbarItem } from '../../hooks/common/ToolbarAction';
import type { Transfer } from '../../hooks/common/useTransfer';
import { Toolbar } from '../common/Toolbar';
import { ExportProgress } from './ExportProgress';

interface ExportToolbarProps {
  actions: ToolbarItem[];
  transfer: Transfer;
}

export function ExportToolbar({
  actions,
  transfer: { fraction, cancelTransfer },
}: ExportToolbarProps): ReactElement {
  if (fraction === null) {
    return <Toolbar actions={actions} />;
  }
  return <ExportProgress fraction={fraction} onCancel={cancelTransfer} />;
}

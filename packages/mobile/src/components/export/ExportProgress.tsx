// The progress of a running export, with Cancel.
import type { ReactElement } from 'react';

import { formatShare } from '../../helpers/formatNumber';
import { Notice } from '../common/Notice';

interface ExportProgressProps {
  /** 0 to 1. */
  fraction: number;
  onCancel(): void;
}

export function ExportProgress({
  fraction,
  onCancel,
}: ExportProgressProps): ReactElement {
  return (
    <Notice
      tone="info"
      message={`Exporting: ${formatShare(fraction)} done`}
      action={{ label: 'Cancel', onPress: onCancel }}
    />
  );
}

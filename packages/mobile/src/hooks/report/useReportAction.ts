// The action that shares a report, for a toolbar or a menu.
import FileText from 'lucide-react-native/icons/file-text';

import type { TransferOptions } from '../../services/surveyFile/transfer';
import type { ToolbarAction } from '../common/ToolbarAction';
import { useAction } from '../common/useAction';
import type { Transfer } from '../common/useTransfer';

export function useReportAction(
  transfer: Transfer,
  shareReport: (options: TransferOptions) => Promise<void>
): ToolbarAction {
  const sharing = useAction(() => transfer.runTransfer(shareReport));
  return {
    label: 'Share report',
    description: 'A PDF with the result, for a client',
    icon: FileText,
    onPress: sharing.run,
  };
}

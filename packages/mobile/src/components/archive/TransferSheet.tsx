// The progress of an import or export, then optionally its result. One modal
// serves both, because iOS cannot present a modal while dismissing another.
import type { PropsWithChildren, ReactElement } from 'react';

import { formatShare } from '../../helpers/formatNumber';
import type { Transfer } from '../../hooks/useTransfer';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ModalSheet } from '../common/ModalSheet';
import { ProgressBar } from '../common/ProgressBar';

interface TransferSheetProps extends PropsWithChildren {
  title: string;
  transfer: Transfer;
  onClose?(): void;
}

export function TransferSheet({
  title,
  transfer: { fraction, cancelTransfer },
  onClose,
  children,
}: TransferSheetProps): ReactElement {
  return (
    <ModalSheet title={title} onClose={fraction === null ? onClose : undefined}>
      {fraction === null ? (
        children
      ) : (
        <>
          <ProgressBar fraction={fraction} />
          <AppText role="progressbar" color="secondaryText" isNumeric>
            {`${formatShare(fraction)} done`}
          </AppText>
          <Button label="Cancel" variant="secondary" onPress={cancelTransfer} />
        </>
      )}
    </ModalSheet>
  );
}

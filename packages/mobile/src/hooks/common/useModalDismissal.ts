// Closes a modal before an action that may open or close another one. iOS
// ignores a presentation or dismissal that starts while one is in progress.
import { useState } from 'react';
import { Platform, type ModalProps } from 'react-native';

export type DismissalProps = Pick<ModalProps, 'visible' | 'onDismiss'>;

interface ModalDismissal {
  /** Pass these to the modal. */
  dismissalProps: DismissalProps;
  /** Calls `onClose` and then `action`, once the modal has left the screen. */
  closeModal(action: () => void): void;
}

export function useModalDismissal(onClose: () => void): ModalDismissal {
  const [dismissalProps, setDismissalProps] = useState<DismissalProps>({});

  function closeModal(action: () => void): void {
    function onDismiss(): void {
      onClose();
      action();
    }
    // Android does not report a dismissal, and can show any number of dialogs.
    if (Platform.OS === 'ios') {
      setDismissalProps({ visible: false, onDismiss });
    } else {
      onDismiss();
    }
  }

  return { dismissalProps, closeModal };
}

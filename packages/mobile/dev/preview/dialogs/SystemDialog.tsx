// A modal dialog in the style of a system alert.
import { useEffect, useId, useRef, type ReactNode } from 'react';

import './dialog.css';

interface SystemDialogProps {
  role: 'dialog' | 'alertdialog';
  title: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Defaults to the browser's. */
  colorScheme?: 'light' | 'dark';
  children: ReactNode;
  onConfirm(fields: FormData): void;
  onCancel(): void;
}

export function SystemDialog({
  role,
  title,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  colorScheme,
  children,
  onConfirm,
  onCancel,
}: SystemDialogProps): ReactNode {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const titleId = useId();
  useEffect(() => dialogRef.current?.showModal(), []);

  return (
    <dialog
      ref={dialogRef}
      className="system-dialog"
      role={role}
      aria-labelledby={titleId}
      style={{ colorScheme }}
      onCancel={onCancel}
    >
      <form
        onSubmit={event => {
          event.preventDefault();
          onConfirm(new FormData(event.currentTarget));
        }}
      >
        {/* Takes the initial focus, so that no button looks selected. */}
        <h2 id={titleId} tabIndex={-1}>
          {title}
        </h2>
        {children}
        <footer>
          <button type="button" onClick={onCancel}>
            {cancelLabel}
          </button>
          <button type="submit" data-destructive={isDestructive}>
            {confirmLabel}
          </button>
        </footer>
      </form>
    </dialog>
  );
}

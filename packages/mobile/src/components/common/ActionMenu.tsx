// A modal list of actions, which closes when one is chosen.
import type { ReactElement } from 'react';

import type { ToolbarAction } from '../../hooks/common/ToolbarAction';
import { useModalDismissal } from '../../hooks/common/useModalDismissal';
import { AppText } from './AppText';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { ModalSheet } from './ModalSheet';

interface ActionMenuProps {
  title: string;
  description?: string;
  /** Disabled actions are left out. */
  actions: ToolbarAction[];
  onClose(): void;
}

export function ActionMenu({
  title,
  description,
  actions,
  onClose,
}: ActionMenuProps): ReactElement {
  const { dismissalProps, closeModal } = useModalDismissal(onClose);
  return (
    <ModalSheet {...dismissalProps} title={title} onClose={onClose}>
      {description !== undefined && (
        <AppText color="secondaryText">{description}</AppText>
      )}
      <ListGroup isInset>
        {actions
          .filter(action => !action.isDisabled)
          .map(action => (
            <ListRow
              key={action.label}
              icon={action.icon}
              title={action.label}
              subtitle={action.description}
              isDestructive={action.isDestructive}
              onPress={() => closeModal(action.onPress)}
            />
          ))}
      </ListGroup>
    </ModalSheet>
  );
}

// The question before an unsaved survey is discarded.
import type { Confirmation } from '../../platform/Platform';

export const DISCARD_SURVEY_CONFIRMATION: Confirmation = {
  title: 'Discard this survey?',
  message:
    'Its readings and spots are deleted for good. Snapshots that you saved stay in Archive.',
  confirmLabel: 'Discard',
  isDestructive: true,
};

// The note for a log that tells its SIMs apart without naming their slots.
import type { RowNote } from '../../ImportFormat';

export const SIM_NUMBERING_NOTE: RowNote = {
  severity: 'info',
  formatText: () =>
    'The log does not say which slot each SIM was in, so they are numbered as they appear.',
};

// The serving cell of the latest live measurement.
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useVisibleState } from '../../hooks/common/useVisibleState';
import { CellDetailSection } from './CellDetailSection';

export function LiveCellSection(): ReactElement | null {
  const { measurement } = useVisibleState(useServices().liveSurveyStore);
  return measurement?.type === 'cellular' ? (
    <CellDetailSection measurement={measurement} />
  ) : null;
}

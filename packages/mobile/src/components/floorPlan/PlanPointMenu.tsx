// What can be done with one point measurement on a plan.
import Move from 'lucide-react-native/icons/move';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { joinDetails } from '../../helpers/formatNumber';
import { formatTime } from '../../helpers/formatTime';
import { useConfirmedAction } from '../../hooks/common/useAction';
import { useFormatter } from '../../hooks/common/useFormatter';
import type { PlanEditor } from '../../hooks/floorPlan/usePlanEditor';
import { useCarrierName } from '../../hooks/heatmap/useCarrierName';
import type { PointMeasurement, Survey } from '../../models/survey';
import { describeMeasurement } from '../../signals/measurementLabels';
import { formatPointValue } from '../../signals/pointMeasurementLabels';
import { ActionMenu } from '../common/ActionMenu';

interface PlanPointMenuProps {
  survey: Survey;
  pointMeasurement: PointMeasurement;
  editor: PlanEditor;
  /** Absent for a saved survey. */
  onMeasureAgain?(pointMeasurement: PointMeasurement): void;
}

export function PlanPointMenu({
  survey,
  pointMeasurement,
  editor: { setMode, closeEditor, changePoint },
  onMeasureAgain,
}: PlanPointMenuProps): ReactElement {
  const { label, roomName, measurement } = pointMeasurement;
  const formatter = useFormatter();
  const getCarrierName = useCarrierName();
  const deletion = useConfirmedAction(
    {
      title: `Delete “${label}”?`,
      message: 'The rest of the survey stays.',
      confirmLabel: 'Delete',
      isDestructive: true,
    },
    () => changePoint(pointMeasurement, null)
  );
  return (
    <ActionMenu
      title={`${label}: ${formatPointValue(measurement, survey.followedSource, formatter)}`}
      description={joinDetails(
        roomName,
        formatTime(measurement.t),
        describeMeasurement(measurement, getCarrierName)
      )}
      actions={[
        {
          label: 'Measure again',
          icon: RotateCw,
          isDisabled: !onMeasureAgain,
          onPress: () => onMeasureAgain?.(pointMeasurement),
        },
        {
          label: 'Move',
          icon: Move,
          onPress: () => setMode({ kind: 'movePoint', pointMeasurement }),
        },
        {
          label: 'Rename',
          icon: Pencil,
          onPress: () => setMode({ kind: 'renamePoint', pointMeasurement }),
        },
        {
          label: 'Delete spot',
          icon: Trash,
          isDestructive: true,
          onPress: deletion.run,
        },
      ]}
      onClose={closeEditor}
    />
  );
}

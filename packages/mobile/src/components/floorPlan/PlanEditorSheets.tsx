// The menu or form that the edit in progress on a plan needs.
import Plus from 'lucide-react-native/icons/plus';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import type { ReactElement } from 'react';

import { joinDetails } from '../../helpers/formatNumber';
import type { PlanEditor } from '../../hooks/floorPlan/usePlanEditor';
import { usePlanUnits } from '../../hooks/floorPlan/usePlanUnits';
import type { IndoorSurvey, PointMeasurement } from '../../models/survey';
import { getRoomTarget } from '../../signals/evaluation/surveyTargets';
import { ActionMenu } from '../common/ActionMenu';
import { RenameSheet } from '../form/RenameSheet';
import { requiredLabelSchema } from '../pointMeasurement/labelSchema';
import { PlanPointMenu } from './PlanPointMenu';
import { RoomSheet } from './RoomSheet';

interface PlanEditorSheetsProps {
  survey: IndoorSurvey;
  editor: PlanEditor;
  onMeasureAgain?(pointMeasurement: PointMeasurement): void;
}

function RoomMenu({
  survey,
  editor: { setMode, closeEditor },
}: PlanEditorSheetsProps): ReactElement {
  const { formatSize } = usePlanUnits();
  return (
    <ActionMenu
      title="Rooms"
      actions={[
        {
          label: 'Add a room…',
          icon: Plus,
          onPress: () => setMode({ kind: 'drawRoom', previousName: null }),
        },
        ...survey.floorPlan.rooms.map(room => ({
          label: room.name,
          description: joinDetails(
            formatSize(room),
            getRoomTarget(survey, room.name)?.label
          ),
          icon: SquareDashed,
          onPress: () =>
            setMode({ kind: 'editRoom', previousName: room.name, room }),
        })),
      ]}
      onClose={closeEditor}
    />
  );
}

export function PlanEditorSheets(
  props: PlanEditorSheetsProps
): ReactElement | null {
  const { mode, changePoint, closeEditor } = props.editor;
  switch (mode.kind) {
    case 'pointMenu':
      return <PlanPointMenu {...props} {...mode} />;
    case 'renamePoint':
      return (
        <RenameSheet
          title="Rename spot"
          name={mode.pointMeasurement.label}
          nameSchema={requiredLabelSchema}
          onSave={label => changePoint(mode.pointMeasurement, { label })}
          onClose={closeEditor}
        />
      );
    case 'roomMenu':
      return <RoomMenu {...props} />;
    case 'editRoom':
      return <RoomSheet {...props} {...mode} />;
    default:
      return null;
  }
}

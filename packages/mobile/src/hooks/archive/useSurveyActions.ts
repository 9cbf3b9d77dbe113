// The export and delete actions on one or several saved surveys.
import Earth from 'lucide-react-native/icons/earth';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';

import { useServices } from '../../context/ServicesContext';
import { formatCount } from '../../helpers/formatNumber';
import { describeDeletion } from '../../services/archive/describeDeletion';
import type { PointFileFormat } from '../../services/export/pointFileFormats';
import type { ToolbarAction, ToolbarMenu } from '../common/ToolbarAction';
import { useAction } from '../common/useAction';
import { useTransfer, type Transfer } from '../common/useTransfer';
import { useReportAction } from '../report/useReportAction';

interface SurveyActions {
  /** Holds one action for each file format. */
  shareMenu: ToolbarMenu;
  deleteAction: ToolbarAction;
  transfer: Transfer;
}

/**
 * `onDelete` is called once the user has confirmed, as the deletion starts.
 * `isIndoor` leaves out the formats that need coordinates.
 */
export function useSurveyActions(
  surveyIds: string[],
  onDelete: () => void,
  isIndoor: boolean = false
): SurveyActions {
  const {
    database,
    platform,
    reportExporter,
    surveyArchive,
    surveyExporter,
    pointExporter,
  } = useServices();
  const transfer = useTransfer();

  const exportAction = useAction((format: 'csv' | 'zip') =>
    transfer.runTransfer(options =>
      surveyExporter.exportSurveys(surveyIds, format, options)
    )
  );

  const pointExport = useAction((format: PointFileFormat) =>
    transfer.runTransfer(options =>
      pointExporter.exportPoints(surveyIds, format, options)
    )
  );

  const reportAction = useReportAction(transfer, options =>
    reportExporter.shareSurveyReport(surveyIds[0], options)
  );

  const deletion = useAction(async () => {
    const isConfirmed = await platform.showConfirmation({
      title: `Delete ${surveyIds.length === 1 ? 'this survey' : formatCount(surveyIds.length, 'survey')}?`,
      message: await describeDeletion(database, surveyIds),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      onDelete();
      await surveyArchive.deleteSurveys(surveyIds);
    }
  });

  return {
    shareMenu: {
      label: 'Share',
      icon: Share2,
      actions: [
        ...(surveyIds.length === 1 ? [reportAction] : []),
        {
          label: 'Export CSV',
          description: 'Every reading, for a spreadsheet',
          icon: FileSpreadsheet,
          onPress: () => exportAction.run('csv'),
        },
        {
          label: 'Share ZIP',
          description: 'A complete copy, for another phone',
          icon: FileArchive,
          onPress: () => exportAction.run('zip'),
        },
        {
          label: 'Export KML',
          description: 'Coloured points, for Google Earth',
          icon: Earth,
          isDisabled: isIndoor,
          onPress: () => pointExport.run('kml'),
        },
        {
          label: 'Export GeoJSON',
          description: 'Points with their values, for a GIS',
          icon: MapPinned,
          isDisabled: isIndoor,
          onPress: () => pointExport.run('geojson'),
        },
      ],
    },
    deleteAction: {
      label: 'Delete',
      icon: Trash,
      isDestructive: true,
      onPress: deletion.run,
    },
    transfer,
  };
}

// Export squares: a layer's heat cells under its filters, as GeoJSON or CSV.
import {
  FINEST_ZOOM_LEVEL,
  GEOHASH_ZOOM_LEVEL,
  getGridCellBounds,
} from '@wavetrail/shared';
import { range } from 'd3-array';
import FileDown from 'lucide-react-native/icons/file-down';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import Scan from 'lucide-react-native/icons/scan';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { BottomBar } from '../../components/common/BottomBar';
import { Button } from '../../components/common/Button';
import { ListGroup } from '../../components/common/ListGroup';
import type { Option } from '../../components/common/OptionPicker';
import { OptionRow } from '../../components/common/OptionRow';
import { ScrollScreen } from '../../components/common/ScrollScreen';
import { Section } from '../../components/common/Section';
import { ExportProgress } from '../../components/export/ExportProgress';
import { HeatExportFilters } from '../../components/export/HeatExportFilters';
import { useServices } from '../../context/ServicesContext';
import { getBoundsSize } from '../../helpers/geometry';
import { useAction } from '../../hooks/common/useAction';
import { useFormatter } from '../../hooks/common/useFormatter';
import { useTransfer } from '../../hooks/common/useTransfer';
import { usePresetHeatSelection } from '../../hooks/heatmap/useHeatSelection';
import type { HeatLayer } from '../../models/heatQuery';
import type { StackScreenProps } from '../../navigation/routes';
import type { HeatFileFormat } from '../../services/export/heatFileFormats';
import type { UnitFormatter } from '../../signals/unitFormatter';

/** Its cells are about 5 km high. */
const COARSEST_ZOOM_LEVEL = 12;

const AREA_OPTIONS: Option<'view' | 'all'>[] = [
  { value: 'view', label: 'In view', description: 'The area that Map shows.' },
  { value: 'all', label: 'Everywhere' },
];

const FORMAT_OPTIONS: Option<HeatFileFormat>[] = [
  {
    value: 'geojson',
    label: 'GeoJSON',
    description: 'Polygons for QGIS and other map tools.',
  },
  {
    value: 'csv',
    label: 'CSV',
    description: 'One row for each square, for a spreadsheet.',
  },
];

function listSizeOptions(
  layer: HeatLayer,
  { formatDistance }: UnitFormatter
): Option<number>[] {
  const finestLevel =
    layer === 'personal' ? FINEST_ZOOM_LEVEL : GEOHASH_ZOOM_LEVEL;
  return range(finestLevel, COARSEST_ZOOM_LEVEL - 1, -1).map(zoomLevel => ({
    value: zoomLevel,
    label: formatDistance(
      getBoundsSize(getGridCellBounds({ row: 0, column: 0 }, zoomLevel)).heightM
    ),
    description:
      zoomLevel === GEOHASH_ZOOM_LEVEL
        ? 'Geohash-7, on which coverage is judged.'
        : undefined,
  }));
}

export function HeatExportScreen({
  route,
}: StackScreenProps<'HeatExport'>): ReactElement {
  const { preset, viewBounds, uploadName } = route.params;
  const { heatExporter, fleetStore } = useServices();
  const formatter = useFormatter();
  const selection = usePresetHeatSelection(preset);
  const { layer, filter } = selection;
  const [area, setArea] = useState<'view' | 'all'>(
    layer === 'fleet' ? 'all' : 'view'
  );
  const [zoomLevel, setZoomLevel] = useState(GEOHASH_ZOOM_LEVEL);
  const [format, setFormat] = useState<HeatFileFormat>('geojson');

  const fleetName = useStore(fleetStore, state => state.fleet?.name ?? 'Fleet');
  const title = {
    personal: 'Personal heatmap',
    fleet: uploadName ?? fleetName,
    community: 'Community heatmap',
  }[layer];
  const bounds = (area === 'view' && viewBounds) || null;
  const { fraction, runTransfer, cancelTransfer } = useTransfer();
  const sharing = useAction(() =>
    runTransfer(options =>
      heatExporter.exportHeatCells(
        { title, layer, filter, bounds, zoomLevel, format },
        options
      )
    )
  );
  // The whole community is too large, and a CSV would list each of its carriers.
  const isCommunity = layer === 'community';

  return (
    <>
      <ScrollScreen>
        <HeatExportFilters
          title={title}
          selection={selection}
          isLimitedToView={bounds !== null}
        />
        <Section title="File">
          <ListGroup isInset>
            {viewBounds && !isCommunity && (
              <OptionRow
                icon={Scan}
                title="Area"
                options={AREA_OPTIONS}
                value={area}
                onChange={setArea}
              />
            )}
            <OptionRow
              icon={Grid2x2}
              title="Square size"
              options={listSizeOptions(layer, formatter)}
              value={zoomLevel}
              onChange={setZoomLevel}
            />
            {!isCommunity && (
              <OptionRow
                icon={FileDown}
                title="Format"
                options={FORMAT_OPTIONS}
                value={format}
                onChange={setFormat}
              />
            )}
          </ListGroup>
        </Section>
      </ScrollScreen>
      <BottomBar>
        {fraction === null ? (
          <Button label="Export" icon={Share2} onPress={sharing.run} />
        ) : (
          <ExportProgress fraction={fraction} onCancel={cancelTransfer} />
        )}
      </BottomBar>
    </>
  );
}

// What floats over the Map: the layer switcher, notices and the round buttons.
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Scan from 'lucide-react-native/icons/scan';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import type { HeatLayer } from '../../models/heatQuery';
import { RoundButton } from '../common/RoundButton';
import { SegmentedControl } from '../common/SegmentedControl';
import { MapButtons } from '../map/MapButtons';
import { MapTopBar } from '../map/MapTopBar';
import { CoverageNotice, type CoverageNoticeProps } from './CoverageNotice';

interface CoverageOverlayProps extends CoverageNoticeProps {
  bottomInsetPt: number;
  sheetButton: ReactElement;
}

const LAYER_LABELS: Record<HeatLayer, string> = {
  personal: 'Personal',
  fleet: 'Fleet',
  community: 'Community',
};

export function CoverageOverlay(props: CoverageOverlayProps): ReactElement {
  const { selection, camera, bottomInsetPt, sheetButton } = props;
  const hasPosition = useStore(
    useServices().positionStore,
    state => state.position !== null
  );
  return (
    <>
      <MapButtons bottomInsetPt={bottomInsetPt}>
        <RoundButton
          icon={Scan}
          label="Show all readings"
          isFloating
          onPress={camera.showAllHeatCells}
        />
        <RoundButton
          icon={LocateFixed}
          label="Follow my position"
          isFloating
          isHighlighted={camera.isFollowing && hasPosition}
          onPress={camera.locateUser}
        />
        {sheetButton}
      </MapButtons>
      <MapTopBar notice={<CoverageNotice {...props} />}>
        {selection.availableLayers.length > 1 && (
          <SegmentedControl
            title="Layer"
            isFloating
            options={selection.availableLayers.map(value => ({
              value,
              label: LAYER_LABELS[value],
            }))}
            value={selection.layer}
            // Each layer has its own list of carriers.
            onChange={layer =>
              selection.updateSelection({ layer, carrier: null })
            }
          />
        )}
      </MapTopBar>
    </>
  );
}

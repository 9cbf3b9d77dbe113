// The difference between two surveys on a map or floor plan, under a sheet.
import {
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';

import { useIsShortWindow } from '../../hooks/common/useIsShortWindow';
import type { SurveyComparison } from '../../models/comparison';
import { listDifferencePlanClasses } from '../../services/comparison/differencePlan';
import { getClassShares } from '../../signals/classShares';
import {
  getChangeClassIndex,
  listChangeClasses,
} from '../../signals/comparison/changeLabels';
import { ClassKey } from '../chart/ClassKey';
import { ShareBar } from '../chart/ShareBar';
import { MapSheetLayout } from '../map/MapSheetLayout';
import { useLegendSheetHeight } from '../map/useLegendSheetHeight';
import { DifferenceMap } from './DifferenceMap';
import { DifferencePlan } from './DifferencePlan';
import { LocationChangeCard } from './LocationChangeCard';

interface DifferenceLayoutProps extends PropsWithChildren {
  comparison: SurveyComparison;
  headline: ReactNode;
}

export function DifferenceLayout({
  comparison,
  headline,
  children,
}: DifferenceLayoutProps): ReactElement {
  const { floorPlan } = comparison;
  const [{ locations }] = comparison.pairs;
  const isWindowShort = useIsShortWindow();
  const legendSheetHeightPt = useLegendSheetHeight();
  const [selectedKeys, setSelectedKeys] = useState(new Set<string>());
  const selectedLocations = locations.filter(({ key }) =>
    selectedKeys.has(key)
  );
  const { shares, planClasses } = useMemo(() => {
    const classes = listChangeClasses(comparison);
    return {
      shares: getClassShares(
        classes,
        locations,
        location => classes[getChangeClassIndex(location, comparison)]
      ),
      planClasses:
        floorPlan && listDifferencePlanClasses(locations, comparison),
    };
  }, [comparison, floorPlan, locations]);
  const keyClasses = planClasses ?? shares.map(({ valueClass }) => valueClass);
  const legend = (
    <ClassKey
      variant="caption"
      entries={keyClasses.map(valueClass => ({ valueClass }))}
    />
  );

  function renderMap(
    bottomInsetPt: number,
    sheetButton: ReactElement
  ): ReactElement {
    const viewProps = {
      comparison,
      selectedKeys,
      bottomInsetPt,
      sheetButton,
      onSelect: setSelectedKeys,
    };
    return floorPlan ? (
      <DifferencePlan {...viewProps} floorPlan={floorPlan} />
    ) : (
      <DifferenceMap {...viewProps} />
    );
  }

  return (
    <MapSheetLayout
      loweredHeightPt={legendSheetHeightPt}
      loweredContent={legend}
      renderMap={renderMap}
      summary={
        selectedLocations.length > 0 ? (
          <LocationChangeCard
            comparison={comparison}
            locations={selectedLocations}
            onClose={() => setSelectedKeys(new Set())}
          />
        ) : (
          <>
            {headline}
            {isWindowShort || floorPlan ? legend : <ShareBar shares={shares} />}
          </>
        )
      }
    >
      {children}
    </MapSheetLayout>
  );
}

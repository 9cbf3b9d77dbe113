// What the class of the live value means for a person.
import { isLegacyNetworkType } from '@wavetrail/shared';
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { joinDetails } from '../../helpers/formatNumber';
import { useVisibleState } from '../../hooks/common/useVisibleState';
import { getRatedValue } from '../../signals/measurementLabels';
import {
  getRating,
  LEGACY_ONLY_CLASS,
  type ValueScale,
} from '../../signals/valueClasses';
import type { LiveSurveyState } from '../../stores/liveSurveyStore';
import { AppText } from '../common/AppText';

function getMeaning(
  { measurement, followedSource, simSamples }: LiveSurveyState,
  scale: ValueScale
): string | undefined {
  if (!measurement || measurement.readingStatus === 'occluded') {
    return undefined;
  }
  // A strong 2G or 3G signal does not give the data speed of its class.
  const isLegacy =
    measurement.type === 'cellular' &&
    isLegacyNetworkType(measurement.cellDetail.networkType);
  const rating = getRating(scale, getRatedValue(measurement, followedSource));
  return joinDetails(
    // With two SIMs, LiveValue shows the other SIM instead of the rating.
    simSamples.length > 1 && rating.label,
    (isLegacy ? LEGACY_ONLY_CLASS : rating).meaning
  );
}

/** It always takes one line, so that the sheet keeps its height. */
export function LiveMeaning({ scale }: { scale: ValueScale }): ReactElement {
  const state = useVisibleState(useServices().liveSurveyStore);
  return (
    <AppText
      variant="secondary"
      color="headlineSecondaryText"
      numberOfLines={1}
      maxFontSizeMultiplier={1.3}
      adjustsFontSizeToFit
    >
      {getMeaning(state, scale) || '\u00A0'}
    </AppText>
  );
}

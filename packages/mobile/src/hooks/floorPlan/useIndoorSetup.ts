// The target of an indoor survey that is about to start, and its other options.
import type { SignalType } from '@wavetrail/shared';
import { useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import type { FloorPlan } from '../../models/floorPlan';
import type { Survey } from '../../models/survey';
import type { Target } from '../../models/target';
import {
  getSavedDefaultTargets,
  saveDefaultTargets,
} from '../../services/archive/targetDefaults';
import { findEarlierRoomTargets } from '../../services/floorPlan/createFloorPlan';
import { getRepeatOptions } from '../../services/floorPlan/plannedPoints';
import type { SurveyOptions } from '../../services/recording/survey/SurveySession';
import {
  getRoomTarget,
  replaceRoomTarget,
} from '../../signals/evaluation/surveyTargets';

interface IndoorSetup {
  target: Target | null;
  /** Saves `target` as the default, apart from that of outdoor surveys. */
  setTarget(target: Target | null): void;
  loadOptions(floorPlan: FloorPlan): Promise<SurveyOptions>;
}

export function useIndoorSetup(
  signalType: SignalType,
  repeatedSurvey: Survey | undefined
): IndoorSetup {
  const { targetStore, surveyArchive } = useServices();
  const savedDefaults = getSavedDefaultTargets(useStore(targetStore), {
    signalType,
  });
  const [hasSelectedTarget, setHasSelectedTarget] = useState(false);
  const target = getRoomTarget(
    repeatedSurvey?.signalType === signalType && !hasSelectedTarget
      ? repeatedSurvey
      : { ...savedDefaults, signalType },
    null
  );
  return {
    target,
    setTarget(selectedTarget) {
      setHasSelectedTarget(true);
      saveDefaultTargets(targetStore, { signalType }, ({ roomTargets }) => ({
        roomTargets: replaceRoomTarget(roomTargets, {
          roomName: null,
          target: selectedTarget,
        }),
      }));
    },
    async loadOptions(floorPlan) {
      const repeatOptions =
        repeatedSurvey &&
        getRepeatOptions(
          repeatedSurvey,
          await surveyArchive.listPointMeasurements(repeatedSurvey.id),
          signalType
        );
      const roomTargets = findEarlierRoomTargets(
        await surveyArchive.listSurveys(),
        floorPlan,
        signalType
      );
      return { roomTargets, ...repeatOptions, floorPlan, routeTarget: target };
    },
  };
}

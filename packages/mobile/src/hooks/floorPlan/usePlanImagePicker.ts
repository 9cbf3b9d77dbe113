// Picks the image of a plan, and opens the screen that sets its scale.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { getErrorMessage } from '../../helpers/errors';
import { pickPlanImage } from '../../services/floorPlan/planImages';
import { useAction, type Action } from '../common/useAction';

interface PlanImagePicker extends Action {
  /** It says what to choose instead, so it stays until the next attempt. */
  errorMessage: string | null;
}

/** With `surveyId`, the image goes under that survey's plan. */
export function usePlanImagePicker(surveyId?: string): PlanImagePicker {
  const { platform } = useServices();
  const navigation = useNavigation();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const action = useAction(async () => {
    setErrorMessage(null);
    try {
      const image = await pickPlanImage(platform);
      if (image) {
        navigation.navigate('PlanScale', { image, surveyId });
      }
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  });
  return { ...action, errorMessage };
}

// The target of a saved survey's route. A change applies to this survey alone.
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/common/useAction';
import { getPrimaryMetricOfSurvey, type Survey } from '../../models/survey';
import type { Target } from '../../models/target';
import { TargetPanel } from './TargetPanel';

interface RouteTargetPanelProps {
  survey: Survey;
}

export function RouteTargetPanel({
  survey,
}: RouteTargetPanelProps): ReactElement {
  const { surveyArchive } = useServices();
  const change = useAction((target: Target | null) =>
    surveyArchive.setRouteTarget(survey, target)
  );
  return (
    <TargetPanel
      metric={getPrimaryMetricOfSurvey(survey)}
      target={survey.routeTarget}
      onChange={change.run}
    />
  );
}

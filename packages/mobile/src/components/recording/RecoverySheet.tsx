// After a crash, offers Recover or Discard for each interrupted survey.
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { getErrorMessage } from '../../helpers/errors';
import { joinDetails } from '../../helpers/formatNumber';
import { formatDateTime } from '../../helpers/formatTime';
import { useConfirmedAction } from '../../hooks/common/useAction';
import { describeSurveySize } from '../../signals/labels';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { ModalSheet } from '../common/ModalSheet';
import { Notice } from '../common/Notice';
import { SURVEY_TYPE_ICONS } from '../signal/surveyTypeIcons';
import { DISCARD_SURVEY_CONFIRMATION } from './discardConfirmation';

export function RecoverySheet(): ReactElement | null {
  const { recoveryStore, surveyRecovery } = useServices();
  const [survey] = useStore(recoveryStore, state => state.interruptedSurveys);
  const showToast = useToast();

  async function recoverSurvey(): Promise<void> {
    await surveyRecovery.recoverSurvey(survey.id);
    showToast({
      tone: 'success',
      text: `“${survey.name}” is saved in Archive.`,
    });
  }

  // A toast would be hidden behind this modal, so a failure shows inside it.
  const resolution = useMutation({
    networkMode: 'always',
    gcTime: 0,
    mutationFn: (shouldRecover: boolean) =>
      shouldRecover ? recoverSurvey() : surveyRecovery.discardSurvey(survey.id),
  });
  const discard = useConfirmedAction(DISCARD_SURVEY_CONFIRMATION, async () =>
    resolution.mutate(false)
  );
  const [isPostponed, setIsPostponed] = useState(false);
  if (!survey || isPostponed) {
    return null;
  }
  return (
    <ModalSheet
      title="A survey was interrupted"
      onClose={resolution.isError ? () => setIsPostponed(true) : undefined}
    >
      <AppText color="secondaryText">
        Wavetrail closed before this survey was saved. Everything it had
        recorded is still here, and Recover saves it to Archive.
      </AppText>
      <ListRow
        leading={<IconTile icon={SURVEY_TYPE_ICONS[survey.signalType]} />}
        title={survey.name}
        subtitle={joinDetails(
          formatDateTime(survey.startedAt),
          describeSurveySize(survey)
        )}
      />
      {resolution.isError && (
        <Notice tone="error" message={getErrorMessage(resolution.error)} />
      )}
      <Button
        label="Recover"
        isPending={resolution.isPending}
        onPress={() => resolution.mutate(true)}
      />
      <Button
        label="Discard"
        variant="destructive"
        isDisabled={resolution.isPending}
        onPress={discard.run}
      />
    </ModalSheet>
  );
}

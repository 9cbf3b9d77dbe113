// Joins a fleet with its token and PIN, and counts down a join lock.
import { joinFleetRequestSchema } from '@wavetrail/shared';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import { formatTimer } from '../../helpers/formatTime';
import { useRemainingMs } from '../../hooks/common/useRemainingMs';
import { useValidatedForm } from '../../hooks/common/useValidatedForm';
import { getJoinLockDurationSec } from '../../services/fleet/FleetService';
import { Notice } from '../common/Notice';
import { FormField } from '../form/FormField';
import { SubmitButton } from '../form/SubmitButton';

export function JoinFleetForm(): ReactElement {
  const { fleetService, fleetStore } = useServices();
  const lockRemainingMs = useRemainingMs(
    useStore(fleetStore, state => state.joinLockedUntil)
  );
  const form = useValidatedForm(
    joinFleetRequestSchema,
    { fleetToken: '', pin: '' },
    request =>
      fleetService.joinFleet(request).catch(error => {
        // The countdown below reports a lock.
        if (getJoinLockDurationSec(error) === null) {
          throw error;
        }
      })
  );
  return (
    <>
      <FormField
        control={form.control}
        name="fleetToken"
        label="Token"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormField
        control={form.control}
        name="pin"
        label="PIN"
        inputMode="numeric"
        autoComplete="off"
        onSubmitEditing={form.submitForm}
      />
      {lockRemainingMs > 0 && (
        <Notice
          tone="error"
          title="Joining is locked"
          message={`There were too many wrong attempts. Try again in ${formatTimer(lockRemainingMs)}.`}
        />
      )}
      <SubmitButton
        form={form}
        label="Join fleet"
        isDisabled={lockRemainingMs > 0}
      />
    </>
  );
}

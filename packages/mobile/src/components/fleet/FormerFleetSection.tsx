// The user's uploads in one former fleet, with Withdraw for each and for all.
import type { AccountUpload } from '@wavetrail/shared';
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { formatCount } from '../../helpers/formatNumber';
import { useConfirmedAction } from '../../hooks/common/useAction';
import { describeUpload } from '../../services/fleet/describeFleet';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { SearchableList } from '../common/SearchableList';
import { Section } from '../common/Section';

interface FormerFleetSectionProps {
  /** At least one, and all in the same fleet. */
  uploads: AccountUpload[];
  onChange(): Promise<unknown>;
}

/** `uploads` is a single upload, or all of the user's uploads in the fleet. */
function WithdrawButton({
  uploads,
  onChange,
}: FormerFleetSectionProps): ReactElement {
  const { fleetService } = useServices();
  const [{ id, name, fleet }] = uploads;
  const isSingle = uploads.length === 1;
  const description = `Withdraw ${isSingle ? `“${name}”` : `all ${formatCount(uploads.length, 'upload')}`}`;
  const withdrawal = useConfirmedAction(
    {
      title: `${description}?`,
      message: `The readings leave the heatmap of “${fleet.name}”. Surveys on this phone stay.`,
      confirmLabel: 'Withdraw',
      isDestructive: true,
    },
    () =>
      fleetService
        .withdrawFormerUploads(fleet.id, isSingle ? id : undefined)
        .finally(onChange)
  );
  return (
    <Button
      label={isSingle ? 'Withdraw' : description}
      accessibilityLabel={description}
      variant="destructive"
      isPending={withdrawal.isPending}
      onPress={withdrawal.run}
    />
  );
}

export function FormerFleetSection({
  uploads,
  onChange,
}: FormerFleetSectionProps): ReactElement {
  const fleetName = uploads[0].fleet.name;
  return (
    <Section title={fleetName}>
      <SearchableList
        title={fleetName}
        searchPlaceholder="Name or date"
        items={uploads}
        getKey={upload => upload.id}
        getSearchText={upload => `${upload.name} ${describeUpload(upload)}`}
        renderRow={upload => (
          <ListRow
            title={upload.name}
            subtitle={describeUpload(upload)}
            button={<WithdrawButton uploads={[upload]} onChange={onChange} />}
          />
        )}
      />
      {uploads.length > 1 && (
        <WithdrawButton uploads={uploads} onChange={onChange} />
      )}
    </Section>
  );
}

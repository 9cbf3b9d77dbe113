// The fleet's token and PIN, with the owner's actions on them.
import { useQuery } from '@tanstack/react-query';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useAction, useConfirmedAction } from '../../hooks/common/useAction';
import { useIsVisible } from '../../hooks/common/useIsVisible';
import type { CheckedInvitation } from '../../services/fleet/FleetOwnerService';
import { SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { QueryFallback } from '../common/QueryFallback';

function describeUnavailableInvitation(
  invitation: CheckedInvitation | null
): string {
  if (!invitation) {
    return 'Only the phone that made the token and PIN can show them. Regenerate both to invite people from this one.';
  }
  return invitation.isChecked
    ? 'The PIN has changed, and this phone doesn’t have the new one. Regenerate it to invite people from here.'
    : 'The PIN may have changed. Connect to the server to check it.';
}

export function InvitationPanel(): ReactElement {
  const { fleetOwnerService } = useServices();
  // The check is repeated each time that the screen becomes visible.
  const isVisible = useIsVisible();
  const query = useQuery({
    queryKey: ['fleet', 'invitation'],
    queryFn: () => fleetOwnerService.checkInvitation(),
    enabled: isVisible,
  });
  const invitation = query.data;
  const regenerateLabel = invitation
    ? 'Regenerate PIN'
    : 'Regenerate token and PIN';
  const sharing = useAction(() =>
    fleetOwnerService.shareInvitation().finally(() => void query.refetch())
  );
  const regeneration = useConfirmedAction(
    {
      title: `${regenerateLabel}?`,
      message:
        'Invitations that you have already sent stop working. Current members stay.',
      confirmLabel: 'Regenerate',
    },
    () => fleetOwnerService.regeneratePin().finally(query.refetch)
  );

  if (invitation === undefined) {
    return (
      <QueryFallback query={query} errorTitle="The invitation didn’t load" />
    );
  }
  return (
    <View style={styles.panel}>
      {invitation && !invitation.mayBeOutdated ? (
        <>
          <View style={styles.codes}>
            {[
              ['Token', invitation.fleetToken],
              ['PIN', invitation.pin],
            ].map(([label, code]) => (
              <View key={label} accessible aria-label={`${label}: ${code}`}>
                <AppText variant="caption" color="secondaryText">
                  {label}
                </AppText>
                <AppText variant="title" selectable style={styles.code}>
                  {code}
                </AppText>
              </View>
            ))}
          </View>
          {!invitation.isChecked && (
            <AppText
              variant="secondary"
              color="secondaryText"
              style={styles.note}
            >
              The server couldn’t confirm these. They work unless you changed
              them on another phone.
            </AppText>
          )}
          <Button
            label="Share invitation"
            icon={Share2}
            isPending={sharing.isPending}
            onPress={sharing.run}
          />
        </>
      ) : (
        <Notice
          tone="info"
          message={describeUnavailableInvitation(invitation)}
        />
      )}
      <Button
        label={regenerateLabel}
        variant="plain"
        isPending={regeneration.isPending}
        onPress={regeneration.run}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.xs, paddingTop: SPACING.m, paddingBottom: SPACING.xs },
  codes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.m,
    marginBottom: SPACING.s,
  },
  note: { marginBottom: SPACING.s },
  code: { letterSpacing: 1.5 },
});

// Fleet Members: the owner's list of members, each of whom can be removed.
import { useQuery } from '@tanstack/react-query';
import { MAX_FLEET_MEMBER_COUNT } from '@wavetrail/shared';
import type { ReactElement } from 'react';

import { ListGroup } from '../../components/common/ListGroup';
import { QueryFallback } from '../../components/common/QueryFallback';
import { ScrollScreen } from '../../components/common/ScrollScreen';
import { Section } from '../../components/common/Section';
import { FleetMemberRow } from '../../components/fleet/FleetMemberRow';
import { useServices } from '../../context/ServicesContext';
import { useFleetUploaders } from '../../hooks/fleet/useFleetUploaders';
import { useMemberName } from '../../hooks/fleet/useMemberName';

export function FleetMembersScreen(): ReactElement {
  const { fleetOwnerService } = useServices();
  const query = useQuery({
    queryKey: ['fleetMembers'],
    queryFn: () => fleetOwnerService.listMembers(),
  });
  const getName = useMemberName([
    ...(query.data ?? []),
    ...useFleetUploaders(),
  ]);
  if (!query.data) {
    return <QueryFallback query={query} errorTitle="Members didn’t load" />;
  }
  return (
    <ScrollScreen>
      <Section
        title={`${query.data.length} of ${MAX_FLEET_MEMBER_COUNT} members`}
        note="Removing a member also changes the PIN, so the old invitation stops working."
      >
        <ListGroup>
          {query.data.map(member => (
            <FleetMemberRow
              key={member.uid}
              member={member}
              name={getName(member)}
              onChange={query.refetch}
            />
          ))}
        </ListGroup>
      </Section>
    </ScrollScreen>
  );
}

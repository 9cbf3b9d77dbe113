// Private areas: the list of circles whose readings are never uploaded.
import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import Shield from 'lucide-react-native/icons/shield';
import { useCallback, type ReactElement } from 'react';

import { AppText } from '../../components/common/AppText';
import { BottomBar } from '../../components/common/BottomBar';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ListGroup } from '../../components/common/ListGroup';
import { QueryFallback } from '../../components/common/QueryFallback';
import { ScrollScreen } from '../../components/common/ScrollScreen';
import { ExclusionZoneRow } from '../../components/upload/ExclusionZoneRow';
import { useServices } from '../../context/ServicesContext';
import type { StackScreenProps } from '../../navigation/routes';

const EXPLANATION =
  'Readings inside a private area, such as your home, are never sent to a fleet or the community. They stay on your own map and in files that you export.';

export function ExclusionZonesScreen({
  navigation,
}: StackScreenProps<'ExclusionZones'>): ReactElement {
  const { exclusionZoneService } = useServices();
  const query = useQuery({
    queryKey: ['exclusionZones'],
    queryFn: () => exclusionZoneService.listZones(),
  });
  const { data: zones, refetch } = query;
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  if (!zones) {
    return (
      <QueryFallback query={query} errorTitle="Private areas didn’t load" />
    );
  }
  return (
    <>
      <ScrollScreen>
        {zones.length === 0 ? (
          <EmptyState
            icon={Shield}
            title="No private areas"
            message={EXPLANATION}
          />
        ) : (
          <AppText color="secondaryText">{EXPLANATION}</AppText>
        )}
        <ListGroup>
          {zones.map(zone => (
            <ExclusionZoneRow key={zone.id} zone={zone} onDeleted={refetch} />
          ))}
        </ListGroup>
      </ScrollScreen>
      <BottomBar>
        <Button
          label="Add private area"
          icon={Plus}
          onPress={() =>
            navigation.navigate('ExclusionZoneEditor', { exclusionZone: null })
          }
        />
      </BottomBar>
    </>
  );
}

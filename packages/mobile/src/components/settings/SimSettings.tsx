// Limits cellular recording to the data SIM, on a phone that has several.
import { skipToken, useQuery } from '@tanstack/react-query';
import CardSim from 'lucide-react-native/icons/card-sim';
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useIsVisible } from '../../hooks/common/useIsVisible';
import { useSetting } from '../../hooks/common/useSetting';
import { ListGroup } from '../common/ListGroup';
import { Section } from '../common/Section';
import { SwitchRow } from '../common/SwitchRow';

export function SimSettings(): ReactElement | null {
  const { cellSource } = useServices().platform;
  const [isDataSimOnly, setIsDataSimOnly] = useSetting('isDataSimOnly');
  // It reloads each time the screen is shown, because SIMs can be switched on.
  const { data: sims = [] } = useQuery({
    queryKey: ['sims'],
    queryFn: cellSource ? () => cellSource.listSims() : skipToken,
    enabled: useIsVisible(),
    staleTime: 0,
  });
  if (sims.length < 2) {
    return null;
  }
  return (
    <Section
      title="Cellular"
      note="With both SIMs, one trip compares two carriers. When this is off, surveys and background logging record only the SIM chosen for mobile data."
    >
      <ListGroup isInset>
        <SwitchRow
          icon={CardSim}
          title="Record both SIMs"
          isOn={!isDataSimOnly}
          onChange={isOn => setIsDataSimOnly(!isOn)}
        />
      </ListGroup>
    </Section>
  );
}

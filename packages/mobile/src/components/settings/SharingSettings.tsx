// The community contribution toggle and the link to the exclusion zones.
import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/common/useAction';
import { useSetting } from '../../hooks/common/useSetting';
import type { Confirmation } from '../../platform/Platform';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { SwitchRow } from '../common/SwitchRow';

interface SharingSettingsProps {
  hasAccount: boolean;
}

const OPT_IN_CONFIRMATION: Confirmation = {
  title: 'Contribute to the community map?',
  message:
    'Cellular readings that you record from now on are sent as averages for 150 m squares, with the carrier, network type and day. Your name, route and times are not stored.\n\nEveryone with an account can see a square once it has 5 readings, even if all 5 are yours, so add a private area around your home. Contributions can’t be taken back.',
  confirmLabel: 'Contribute',
};

export function SharingSettings({
  hasAccount,
}: SharingSettingsProps): ReactElement {
  const { platform, communityContributor } = useServices();
  const navigation = useNavigation();
  const [isContributing] = useSetting('isCommunityContributionEnabled');
  const contribution = useAction(async (isOn: boolean) => {
    if (!isOn || (await platform.showConfirmation(OPT_IN_CONFIRMATION))) {
      await communityContributor.setContributionEnabled(isOn);
    }
  });
  return (
    <Section title="Privacy">
      <ListGroup isInset>
        {hasAccount && (
          <SwitchRow
            icon={Globe}
            title="Community contribution"
            subtitle="Share anonymous cellular averages"
            isOn={isContributing}
            onChange={contribution.run}
          />
        )}
        <ListRow
          icon={Shield}
          title="Private areas"
          subtitle="Places that are never uploaded"
          hasChevron
          onPress={() => navigation.navigate('ExclusionZones')}
        />
      </ListGroup>
    </Section>
  );
}

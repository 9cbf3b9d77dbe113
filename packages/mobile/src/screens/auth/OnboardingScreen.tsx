// The first screen: what the app asks for and why, then the choice of account.
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TrailIllustration } from '../../components/account/TrailIllustration';
import { AppText } from '../../components/common/AppText';
import { BottomBar } from '../../components/common/BottomBar';
import { Button } from '../../components/common/Button';
import { ButtonRow } from '../../components/common/ButtonRow';
import { HeadlineCard } from '../../components/common/HeadlineCard';
import { IconTile } from '../../components/common/IconTile';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { ScrollScreen } from '../../components/common/ScrollScreen';
import { Section } from '../../components/common/Section';
import { useSetting } from '../../hooks/common/useSetting';
import type { StackScreenProps } from '../../navigation/routes';

const PERMISSION_EXPLANATIONS = [
  {
    icon: MapPin,
    title: 'Location',
    subtitle:
      'Puts each reading on the map. Background access is needed only for background logging.',
  },
  {
    icon: Bluetooth,
    title: 'Nearby devices',
    subtitle: 'Finds the Bluetooth devices around you.',
  },
  {
    icon: Mic,
    title: 'Microphone',
    subtitle: 'Measures sound level. Audio is never stored.',
  },
];

export function OnboardingScreen({
  navigation,
}: StackScreenProps<'Onboarding'>): ReactElement {
  const insets = useSafeAreaInsets();
  const [, setHasCompletedOnboarding] = useSetting('hasCompletedOnboarding');
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollScreen>
        <HeadlineCard>
          <TrailIllustration />
          <AppText role="heading" variant="display" color="headlineText">
            Wavetrail
          </AppText>
          <AppText color="headlineSecondaryText">
            Map cellular signal, WiFi, Bluetooth, sound and light, street by
            street.
          </AppText>
        </HeadlineCard>
        <Section
          title="Asked for when first needed"
          note="No ads and no tracking. Readings stay on this phone unless you share them."
        >
          <ListGroup>
            {PERMISSION_EXPLANATIONS.map(({ icon, ...text }) => (
              <ListRow
                key={text.title}
                leading={<IconTile icon={icon} />}
                {...text}
              />
            ))}
          </ListGroup>
        </Section>
      </ScrollScreen>
      <BottomBar>
        <ButtonRow>
          <Button
            label="Sign in"
            variant="secondary"
            onPress={() =>
              navigation.navigate('SignIn', { isNewAccount: false })
            }
          />
          <Button
            label="Create account"
            onPress={() =>
              navigation.navigate('SignIn', { isNewAccount: true })
            }
          />
        </ButtonRow>
        <Button
          label="Continue on this device only"
          variant="plain"
          onPress={() => setHasCompletedOnboarding(true)}
        />
      </BottomBar>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});

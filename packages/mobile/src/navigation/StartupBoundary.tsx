// Shows the app once its services have started, and a recovery screen if they
// fail to or a screen fails to render. Recording does not depend on it.
import { useQuery } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StatusBar, StyleSheet, View } from 'react-native';

import { EmptyState } from '../components/common/EmptyState';
import { QueryFallback } from '../components/common/QueryFallback';
import { useDesignTokens } from '../context/DesignTokensContext';
import { useServices } from '../context/ServicesContext';

function RenderFailure({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <EmptyState
      icon={CircleAlert}
      title="This screen hit a problem"
      message="Your readings are safe, and a running survey is still recording."
      action={{ label: 'Back to the map', onPress: resetErrorBoundary }}
    />
  );
}

export function StartupBoundary({ children }: PropsWithChildren): ReactElement {
  const { startServices } = useServices();
  const { colors, colorScheme } = useDesignTokens();
  // The entry point has started the services. This waits for that same start.
  const startup = useQuery({
    queryKey: ['startup'],
    queryFn: () => startServices().then(() => true),
  });
  return (
    <View style={[styles.container, { backgroundColor: colors.background }]}>
      <StatusBar
        barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {startup.isSuccess ? (
        <ErrorBoundary FallbackComponent={RenderFailure}>
          {children}
        </ErrorBoundary>
      ) : (
        <QueryFallback query={startup} errorTitle="Wavetrail couldn’t start" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});

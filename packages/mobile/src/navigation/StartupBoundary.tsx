// Shows the app once its services have started, and a recovery screen if they
// fail to or a screen fails to render. Recording does not depend on it.
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../components/common/AppText';
import { EmptyState } from '../components/common/EmptyState';
import { ProgressBar } from '../components/common/ProgressBar';
import { QueryFallback } from '../components/common/QueryFallback';
import { useDesignTokens } from '../context/DesignTokensContext';
import { useServices } from '../context/ServicesContext';
import { SPACING } from '../theme/layout';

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

function MigrationProgress({ fraction }: { fraction: number }): ReactElement {
  const percent = Math.floor(fraction * 100);
  return (
    <EmptyState
      icon={DatabaseZap}
      title="Updating your heatmap"
      message="This happens once. Your surveys are safe, even if you close the app."
    >
      <View
        accessible
        role="progressbar"
        aria-label="Update progress"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.progress}
      >
        <ProgressBar fraction={fraction} />
        <AppText color="secondaryText" isCentered>
          {percent < 100 ? `${percent}%` : 'Freeing up storage…'}
        </AppText>
      </View>
    </EmptyState>
  );
}

function StartupFallback({
  startup,
}: {
  startup: UseQueryResult;
}): ReactElement {
  const { fraction } = useStore(useServices().migrationStore);
  return fraction === null || startup.isError ? (
    <QueryFallback query={startup} errorTitle="Wavetrail couldn’t start" />
  ) : (
    <MigrationProgress fraction={fraction} />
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
        <StartupFallback startup={startup} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  progress: { width: '70%', gap: SPACING.s },
});

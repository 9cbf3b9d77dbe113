// Stands in for a query's content while it loads or after it has failed.
import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useDesignTokens } from '../../context/DesignTokensContext';
import { getErrorMessage } from '../../helpers/errors';
import { SPACING } from '../../theme/layout';
import { EmptyState } from './EmptyState';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'refetch'>;
  errorTitle: string;
}

export function QueryFallback({
  query,
  errorTitle,
}: QueryFallbackProps): ReactElement {
  const { colors } = useDesignTokens();
  if (query.error) {
    return (
      <EmptyState
        icon={CircleAlert}
        title={errorTitle}
        message={getErrorMessage(query.error)}
        action={{ label: 'Try again', onPress: query.refetch }}
      />
    );
  }
  return (
    <ActivityIndicator
      accessibilityLabel="Loading"
      color={colors.primaryText}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: SPACING.xxl },
});

import { hasErrorCode } from '@brf/contract/errors';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getVisibleData } from '../../api/visible-data.ts';
import { translateError } from '../../i18n/translate-error.ts';
import { Card, Column } from '../layout.tsx';
import { radii, spacing, useColours } from '../theme.ts';
import { EmptyState } from './empty-state.tsx';

export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

function Skeleton(): ReactNode {
  const { t } = useTranslation();
  const lineStyle = {
    height: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: useColours().surfaceMuted,
  };
  return (
    <Column gap="md" accessible role="progressbar" aria-label={t('common.loading')} aria-busy>
      {[0, 1, 2].map((index) => (
        <Card key={index}>
          <View style={[lineStyle, { width: '45%' }]} />
          <View style={lineStyle} />
        </Card>
      ))}
    </Column>
  );
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or its loading, offline or error state. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  const data = getVisibleData(query);
  if (data !== undefined) {
    return children(data);
  }
  if (query.error === null) {
    return <Skeleton />;
  }
  return (
    <EmptyState
      icon={hasErrorCode(query.error, 'SERVER_UNREACHABLE') ? WifiOff : CircleAlert}
      tone="warning"
      title={t('common.loadFailed')}
      message={translateError(t, query.error)}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
}

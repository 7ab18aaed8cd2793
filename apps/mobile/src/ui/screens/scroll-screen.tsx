import { useState, type ReactNode } from 'react';
import { RefreshControl } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getVisibleData } from '../../api/visible-data.ts';
import { useAction, type Action } from '../buttons/use-action.ts';
import { QueryView, type QueryState } from '../feedback/query-view.tsx';
import { Column } from '../layout.tsx';
import { spacing, useColours } from '../theme.ts';
import { Screen } from './screen.tsx';

interface ScrollScreenProps {
  children: ReactNode;
  /** The primary action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  onRefresh?: Action;
}

export function ScrollScreen({ children, footer, onRefresh }: ScrollScreenProps): ReactNode {
  const colours = useColours();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const refresh = useAction(() => onRefresh?.());
  return (
    <Screen avoidsKeyboard={false}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        refreshControl={
          onRefresh && (
            <RefreshControl refreshing={refresh.isPending} onRefresh={refresh.runAction} />
          )
        }
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        style={{ flex: 1 }}
        contentContainerStyle={{ padding: spacing.lg, gap: spacing.lg }}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <Column
            gap="sm"
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={{
              padding: spacing.lg,
              paddingTop: spacing.sm,
              backgroundColor: colours.background,
              borderTopWidth: 1,
              borderTopColor: contentHeight > viewportHeight ? colours.border : colours.background,
            }}
          >
            {footer}
          </Column>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  );
}

interface QueryScreenProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
  renderFooter?: (data: Data) => ReactNode;
  /** Refetches the screen's other queries. */
  onRefresh?: Action;
}

/** A scrolling screen for one query, with pull to refresh. */
export function QueryScreen<Data>({
  query,
  children,
  renderFooter,
  onRefresh,
}: QueryScreenProps<Data>): ReactNode {
  const data = getVisibleData(query);
  return (
    <ScrollScreen
      onRefresh={() => Promise.all([query.refetch(), onRefresh?.()])}
      footer={data !== undefined && renderFooter?.(data)}
    >
      <QueryView query={query}>{children}</QueryView>
    </ScrollScreen>
  );
}

/** Renders `children`, which is a whole screen such as a form, once the query has data. */
export function ScreenLoader<Data>({
  query,
  children,
}: Pick<QueryScreenProps<Data>, 'query' | 'children'>): ReactNode {
  const data = getVisibleData(query);
  return data === undefined ? (
    <QueryScreen query={query}>{() => null}</QueryScreen>
  ) : (
    children(data)
  );
}

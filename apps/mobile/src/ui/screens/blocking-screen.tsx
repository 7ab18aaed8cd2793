import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { EmptyState, type EmptyStateProps } from '../feedback/empty-state.tsx';

/** A message that replaces the whole app. It needs no session and no navigator. */
export function BlockingScreen(props: EmptyStateProps): ReactNode {
  return (
    <SafeAreaView style={{ flex: 1 }}>
      <ScrollView contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}>
        <EmptyState {...props} />
      </ScrollView>
    </SafeAreaView>
  );
}

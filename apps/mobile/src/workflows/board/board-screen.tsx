import { getHomeEndpoint } from '@brf/contract/workflows/home';
import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointQuery } from '../../api/queries.ts';
import { IconButton } from '../../ui/buttons/icon-button.tsx';
import { Text } from '../../ui/content/text.tsx';
import { QueryView } from '../../ui/feedback/query-view.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ScrollScreen } from '../../ui/screens/scroll-screen.tsx';
import { BoardAreaTiles } from './board-areas.tsx';
import { SetupChecklist } from './setup-checklist.tsx';
import { UpcomingSection, WaitingSection } from './task-sections.tsx';
import { useBoardTasks } from './use-board-tasks.ts';

export function BoardScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useBoardTasks();
  const setupProgress = useEndpointQuery(getHomeEndpoint, {}).data?.setupProgress;
  return (
    <ScrollScreen onRefresh={query.refetch}>
      <Row gap="sm">
        <Column isFlexible>
          <Text variant="title">{t('board.title')}</Text>
        </Column>
        <IconButton
          icon={Search}
          colour="text"
          label={t('board.search')}
          onPress={() => navigation.navigate('BoardSearch')}
        />
      </Row>
      <QueryView query={query}>
        {({ waitingTasks, upcomingTasks }) => (
          <>
            <WaitingSection tasks={waitingTasks} />
            <UpcomingSection tasks={upcomingTasks} />
          </>
        )}
      </QueryView>
      {setupProgress && <SetupChecklist progress={setupProgress} />}
      <BoardAreaTiles />
    </ScrollScreen>
  );
}

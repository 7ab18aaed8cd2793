import { formatAmount } from '@brf/contract/values/money';
import type { TranslatedBoardTask } from '@brf/contract/workflows/board';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/join-details.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useOpenPath } from '../../navigation/path-guard.ts';
import { Badge } from '../../ui/content/badge.tsx';
import { Section } from '../../ui/content/section.tsx';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { MemoisedItem } from '../../ui/lists/memoised-item.tsx';
import type { Tone } from '../../ui/theme.ts';
import { taskIcons } from './task-icons.ts';

const COLLAPSED_UPCOMING_COUNT = 2;

function getTone({ isUrgent, amountOre }: TranslatedBoardTask): Tone {
  if (isUrgent) {
    return 'danger';
  }
  return amountOre === null ? 'primary' : 'warning';
}

function getTaskKey({ path, title, dueOn }: TranslatedBoardTask): string {
  return [path, title, dueOn].join();
}

function TaskRow({ task }: { task: TranslatedBoardTask }): ReactNode {
  const { t } = useTranslation();
  const { formatElapsedTime, formatDay } = useFormatters();
  const openPath = useOpenPath();
  const { count, amountOre, waitingSince, dueOn, isUrgent } = task;
  const tone = getTone(task);
  const age = waitingSince && formatElapsedTime(waitingSince);
  const hasSeveralRecords = count !== null && count > 1;
  return (
    <ListRow
      icon={isUrgent ? TriangleAlert : taskIcons[task.kind]}
      tone={tone}
      title={task.title}
      subtitle={joinDetails(
        isUrgent && t('board.urgent'),
        amountOre !== null && formatAmount(amountOre),
        age && (hasSeveralRecords ? t('board.oldest', { age }) : age),
        dueOn && formatDay(dueOn),
      )}
      trailing={count === null ? undefined : <Badge label={String(count)} tone={tone} />}
      onPress={() => openPath(task.path)}
    />
  );
}

export function WaitingSection({ tasks }: { tasks: TranslatedBoardTask[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('board.needsAttention')}>
      <ListGroup>
        {tasks.length === 0 && (
          <ListRow
            icon={CircleCheck}
            title={t('board.nothingWaiting')}
            subtitle={t('board.nothingWaitingHint')}
          />
        )}
        {tasks.map((task) => (
          <MemoisedItem key={getTaskKey(task)}>
            <TaskRow task={task} />
          </MemoisedItem>
        ))}
      </ListGroup>
    </Section>
  );
}

export function UpcomingSection({ tasks }: { tasks: TranslatedBoardTask[] }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleTasks = isExpanded ? tasks : tasks.slice(0, COLLAPSED_UPCOMING_COUNT);
  if (tasks.length === 0) {
    return null;
  }
  const expandAction = { label: t('common.all'), onPress: () => setIsExpanded(true) };
  return (
    <Section
      title={t('board.comingUp')}
      action={visibleTasks.length < tasks.length ? expandAction : undefined}
    >
      <ListGroup>
        {visibleTasks.map((task) => (
          <MemoisedItem key={getTaskKey(task)}>
            <TaskRow task={task} />
          </MemoisedItem>
        ))}
      </ListGroup>
    </Section>
  );
}

import type { HomeTask } from '@brf/contract/workflows/home';
import type { ReactNode } from 'react';
import { joinDetails } from '../../i18n/join-details.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useOpenPath } from '../../navigation/path-guard.ts';
import { Badge } from '../../ui/content/badge.tsx';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { taskIcons } from '../board/task-icons.ts';

export function HomeTaskRow({ task }: { task: HomeTask }): ReactNode {
  const openPath = useOpenPath();
  const { formatDay } = useFormatters();
  const { actionLabel, startTime } = task;
  return (
    <ListRow
      icon={taskIcons[task.kind]}
      tone={actionLabel === null ? 'primary' : 'warning'}
      title={task.title}
      subtitle={joinDetails(startTime && `${formatDay(task.dueOn)} ${startTime}`, task.subtitle)}
      trailing={actionLabel === null ? undefined : <Badge label={actionLabel} tone="warning" />}
      onPress={() => openPath(task.path)}
    />
  );
}

export function HomeTasks({ tasks }: { tasks: HomeTask[] }): ReactNode {
  if (tasks.length === 0) {
    return null;
  }
  return (
    <ListGroup>
      {tasks.map((task) => (
        <HomeTaskRow key={task.id} task={task} />
      ))}
    </ListGroup>
  );
}

import {
  assignThreadEndpoint,
  listThreadAssigneesEndpoint,
  setThreadStatusEndpoint,
  type MessageThread,
} from '@brf/contract/modules/messages';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { AssigneeList } from '../../core/timelines/assignee-list.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { Sheet } from '../../ui/screens/sheet.tsx';

function AssigneeSheet({
  thread,
  onClose,
}: {
  thread: MessageThread;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const threadId = thread.id;
  const query = useEndpointQuery(listThreadAssigneesEndpoint, { threadId });
  const assignThread = useEndpointMutation(assignThreadEndpoint);
  return (
    <Sheet title={t('messages.assignee')} onClose={onClose}>
      <AssigneeList
        query={query}
        noneLabel={t('messages.noAssignee')}
        value={thread.assigneeMembershipId}
        onChange={(assigneeMembershipId) =>
          assignThread({ threadId, assigneeMembershipId }).then(onClose)
        }
      />
    </Sheet>
  );
}

/** The board's controls for a thread. */
export function ThreadHandling({ thread }: { thread: MessageThread }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const setStatus = useEndpointMutation(setThreadStatusEndpoint);
  const isOpen = thread.status === 'open';

  if (thread.hasHouseholdEnded) {
    return <Notice message={t('errors.THREAD_HOUSEHOLD_ENDED')} />;
  }
  return (
    <>
      {!thread.hasApp && (
        <Notice
          tone="warning"
          message={t('messages.withoutAppHint')}
          action={{
            label: t('delivery.printQueue'),
            onPress: () => navigation.navigate('PrintQueue'),
          }}
        />
      )}
      <ListGroup>
        <ListRow
          icon={UserRound}
          title={t('messages.assignee')}
          subtitle={thread.assigneeName ?? t('messages.noAssignee')}
          onPress={() => setIsSheetOpen(true)}
        />
        <ListRow
          icon={isOpen ? CircleCheck : RotateCcw}
          title={t(isOpen ? 'messages.close' : 'messages.reopen')}
          onPress={() => setStatus({ threadId: thread.id, status: isOpen ? 'closed' : 'open' })}
        />
      </ListGroup>
      {isSheetOpen && <AssigneeSheet thread={thread} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

import {
  downloadPledgeNoticesEndpoint,
  getCollectionEndpoint,
  markPledgeNoticesSentEndpoint,
  setRemindersPausedEndpoint,
} from '@brf/contract/workflows/accounting/collection';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../../api/mutations.ts';
import { useEndpointQuery } from '../../../api/queries.ts';
import { useOpenFile } from '../../../core/files/use-open-file.ts';
import { Button } from '../../../ui/buttons/button.tsx';
import { Notice } from '../../../ui/feedback/notice.tsx';
import { QueryView } from '../../../ui/feedback/query-view.tsx';
import { SwitchRow } from '../../../ui/inputs/switch-row.tsx';
import { Card } from '../../../ui/layout.tsx';
import { ListGroup } from '../../../ui/lists/list-row.tsx';

export function CollectionSection({ householdId }: { householdId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useEndpointQuery(getCollectionEndpoint, { householdId });
  const setPaused = useEndpointMutation(setRemindersPausedEndpoint);
  const markSent = useEndpointMutation(markPledgeNoticesSentEndpoint);
  const openNotices = useOpenFile(downloadPledgeNoticesEndpoint);
  return (
    <QueryView query={query}>
      {({ isPaused, needsPledgeNotice }) => (
        <>
          {needsPledgeNotice && (
            <Card>
              <Notice tone="danger" message={t('accounting.collection.pledgeHint')} />
              <Button
                label={t('accounting.collection.letter')}
                onPress={() =>
                  openNotices({ householdId }, `${t('accounting.collection.letter')}.pdf`)
                }
                requiresConnection
              />
              <Button
                variant="secondary"
                label={t('accounting.collection.markSent')}
                onPress={() => markSent({ householdId })}
                requiresConnection
              />
            </Card>
          )}
          <ListGroup>
            <SwitchRow
              title={t('accounting.collection.pause')}
              value={isPaused}
              onChange={(isOn) => setPaused({ householdId, isPaused: isOn })}
            />
          </ListGroup>
        </>
      )}
    </QueryView>
  );
}

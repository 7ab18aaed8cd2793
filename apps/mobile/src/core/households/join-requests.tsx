import {
  answerJoinRequestEndpoint,
  listJoinRequestsEndpoint,
  listOwnJoinRequestsEndpoint,
} from '@brf/contract/core/households';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { Section } from '../../ui/content/section.tsx';
import { Caption, Text } from '../../ui/content/text.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { Card, Row } from '../../ui/layout.tsx';

/** For the household. It renders nothing if nobody is waiting. */
export function JoinRequestsSection(): ReactNode {
  const { t } = useTranslation();
  const { data: requests = [] } = useEndpointQuery(listJoinRequestsEndpoint, {});
  const answerRequest = useEndpointMutation(answerJoinRequestEndpoint);
  if (requests.length === 0) {
    return null;
  }
  return (
    <Section title={t('households.joinRequests')}>
      {requests.map(({ id: requestId, name, email }) => (
        <Card key={requestId}>
          <Text variant="label">{joinDetails(name, email)}</Text>
          <Caption>{t('households.joinRequestHint')}</Caption>
          <Row gap="sm" canWrap>
            <Button
              variant="danger"
              label={t('households.decline')}
              onPress={() => answerRequest({ requestId, isApproved: false })}
              canGrow
            />
            <Button
              label={t('households.approve')}
              onPress={() => answerRequest({ requestId, isApproved: true })}
              canGrow
            />
          </Row>
        </Card>
      ))}
    </Section>
  );
}

/** For the user who has redeemed an invite and waits for approval. */
export function OwnJoinRequestNotices(): ReactNode {
  const { t } = useTranslation();
  const { data: requests = [] } = useEndpointQuery(listOwnJoinRequestsEndpoint, {});
  return requests.map(({ id, apartmentNumber }) => (
    <Notice
      key={id}
      tone="warning"
      message={t('households.awaitingApproval', { apartmentNumber })}
    />
  ));
}

import {
  createLetterBatchEndpoint,
  downloadLetterBatchEndpoint,
  getPrintQueueEndpoint,
  listWaitingLettersEndpoint,
  markLettersDeliveredEndpoint,
  MAX_LETTER_BATCH_SIZE,
  type LetterBatch,
  type WaitingLetter,
} from '@brf/contract/core/delivery';
import MailCheck from 'lucide-react-native/icons/mail-check';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery, usePagedQuery } from '../../api/queries.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { getLabelKey } from '../../i18n/label-key.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { ConfirmationButton } from '../../ui/buttons/confirmation-button.tsx';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { Badge } from '../../ui/content/badge.tsx';
import { Caption, Text } from '../../ui/content/text.tsx';
import { Card, Column, Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/lists/list-row.tsx';
import { PagedList } from '../../ui/lists/paged-list.tsx';
import { Screen } from '../../ui/screens/screen.tsx';
import { spacing } from '../../ui/theme.ts';
import { useOpenFile } from '../files/use-open-file.ts';

function useOpenBatch(sourceId: string | undefined): (batchId: string) => Promise<void> {
  const { t } = useTranslation();
  const openFile = useOpenFile(downloadLetterBatchEndpoint);
  return (batchId) => openFile({ batchId, sourceId }, `${t('delivery.letters')}.pdf`);
}

function LetterBatchCard({
  batch,
  sourceId,
}: {
  batch: LetterBatch;
  sourceId?: string;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const openBatch = useOpenBatch(sourceId);
  const markDelivered = useEndpointMutation(markLettersDeliveredEndpoint);
  const count = batch.letterCount;
  return (
    <Card gap="sm">
      <Row canWrap style={{ justifyContent: 'space-between' }}>
        <Column>
          <Text variant="label">{t('delivery.printedLetters', { count })}</Text>
          <Caption>{formatDayAndTime(batch.printedAt)}</Caption>
        </Column>
        <TextButton label={t('delivery.printAgain')} onPress={() => openBatch(batch.id)} />
      </Row>
      <ConfirmationButton
        variant="secondary"
        label={t('delivery.markDelivered')}
        question={t('delivery.markDeliveredQuestion', { count })}
        onConfirm={() => markDelivered({ batchId: batch.id, sourceId })}
      />
    </Card>
  );
}

function LetterRow({
  letter,
  showsHeading,
}: {
  letter: WaitingLetter;
  showsHeading: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { apartmentNumber } = letter;
  return (
    <ListRow
      title={joinDetails(t('common.apartment', { apartmentNumber }), letter.recipientName)}
      subtitle={joinDetails(
        letter.hasPostalAddress ? t('delivery.byPost') : letter.streetAddress,
        showsHeading ? letter.heading : t(getLabelKey(`delivery.reasons.${letter.reason}`)),
      )}
      trailing={letter.isPrinted && <Badge label={t('delivery.printed')} />}
    />
  );
}

interface LetterQueueProps {
  /** Limits the queue to the letters about one record. */
  sourceId?: string;
  header?: ReactNode;
  /** Refetches the data of `header`. */
  onRefresh?: () => Promise<unknown>;
}

/** A screen that lists the waiting letters, prints them and marks them as delivered. */
export function LetterQueue({ sourceId, header, onRefresh }: LetterQueueProps): ReactNode {
  const { t } = useTranslation();
  const lettersQuery = usePagedQuery(listWaitingLettersEndpoint, { sourceId });
  const queueQuery = useEndpointQuery(getPrintQueueEndpoint, { sourceId });
  const createBatch = useEndpointMutation(createLetterBatchEndpoint);
  const openBatch = useOpenBatch(sourceId);
  const unprintedCount = queueQuery.data?.unprintedCount ?? 0;

  async function printLetters(): Promise<void> {
    const { batchId } = await createBatch({ sourceId });
    await openBatch(batchId);
  }

  function refetchQueries(): Promise<unknown> {
    return Promise.all([lettersQuery.refetch(), queueQuery.refetch(), onRefresh?.()]);
  }

  return (
    <Screen>
      <PagedList
        query={{ ...lettersQuery, refetch: refetchQueries }}
        layout="rows"
        header={
          <>
            {header}
            {queueQuery.data?.batches.map((batch) => (
              <LetterBatchCard key={batch.id} batch={batch} sourceId={sourceId} />
            ))}
            {header !== undefined && Boolean(lettersQuery.data?.length) && (
              <Text variant="heading">{t('delivery.letters')}</Text>
            )}
          </>
        }
        renderItem={(letter) => <LetterRow letter={letter} showsHeading={sourceId === undefined} />}
        empty={{
          icon: MailCheck,
          title: t('delivery.noLetters'),
          message: t('delivery.noLettersHint'),
        }}
      />
      {unprintedCount > 0 && (
        <Column style={{ padding: spacing.lg, paddingTop: spacing.sm }}>
          <Button
            icon={Printer}
            label={t('delivery.printLetters', {
              count: Math.min(unprintedCount, MAX_LETTER_BATCH_SIZE),
            })}
            onPress={printLetters}
            requiresConnection
          />
        </Column>
      )}
    </Screen>
  );
}

export function PrintQueueScreen(): ReactNode {
  return <LetterQueue />;
}

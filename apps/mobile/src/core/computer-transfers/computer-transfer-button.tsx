import {
  COMPUTER_CODE_LIFETIME_MINUTES,
  createComputerTransferEndpoint,
  deleteComputerTransferEndpoint,
  getComputerTransferEndpoint,
  type FileRequest,
} from '@brf/contract/core/computer-transfers';
import { hasErrorCode } from '@brf/contract/errors';
import type { EndpointOutput } from '@brf/contract/protocol/endpoint';
import Monitor from 'lucide-react-native/icons/monitor';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { Button } from '../../ui/buttons/button.tsx';
import type { Action } from '../../ui/buttons/use-action.ts';
import { Text } from '../../ui/content/text.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { Sheet } from '../../ui/screens/sheet.tsx';

/** An expiry sends no live update. */
const EXPIRY_POLL_INTERVAL_MS = 10_000;

type IssuedTransfer = EndpointOutput<typeof createComputerTransferEndpoint>;

export interface CompletedTransfer {
  transferId: string;
  fileName: string;
  /** Closes the sheet, and deletes the transfer on the server. */
  closeTransfer: () => void;
  /** Replaces the transfer with a new one. */
  createCode: Action;
}

function CodeInstructions({ url, code }: IssuedTransfer): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Text>{t('computerTransfers.openAddress')}</Text>
      <Text variant="code" align="center" selectable>
        {url.replace('https://', '')}
      </Text>
      <Text>{t('computerTransfers.enterCode')}</Text>
      <Text variant="code" align="center" selectable>
        {code}
      </Text>
      <Notice
        message={t('computerTransfers.validity', { minuteCount: COMPUTER_CODE_LIFETIME_MINUTES })}
      />
    </>
  );
}

interface TransferStatusProps {
  transfer: IssuedTransfer;
  onNewCode: Action;
  renderCompleted: (fileName: string) => ReactNode;
}

function TransferStatus({ transfer, onNewCode, renderCompleted }: TransferStatusProps): ReactNode {
  const { t } = useTranslation();
  const { data, error } = useEndpointQuery(
    getComputerTransferEndpoint,
    { transferId: transfer.id },
    { refetchInterval: EXPIRY_POLL_INTERVAL_MS },
  );
  // `error` is null again during each refetch.
  const [isExpired, setIsExpired] = useState(false);
  if (!isExpired && hasErrorCode(error, 'NOT_FOUND')) {
    setIsExpired(true);
  }
  if (isExpired) {
    return (
      <>
        <Notice tone="warning" message={t('computerTransfers.expired')} />
        <Button label={t('computerTransfers.newCode')} onPress={onNewCode} requiresConnection />
      </>
    );
  }
  return data?.fileName ? renderCompleted(data.fileName) : <CodeInstructions {...transfer} />;
}

interface ComputerTransferButtonProps {
  request: FileRequest;
  renderCompleted: (transfer: CompletedTransfer) => ReactNode;
}

/** Creates a code for `request`, and shows it until a computer has used it. */
export function ComputerTransferButton({
  request,
  renderCompleted,
}: ComputerTransferButtonProps): ReactNode {
  const { t } = useTranslation();
  const [transfer, setTransfer] = useState<IssuedTransfer | null>(null);
  const createTransfer = useEndpointMutation(createComputerTransferEndpoint);
  const deleteTransfer = useEndpointMutation(deleteComputerTransferEndpoint);

  async function createCode(): Promise<void> {
    setTransfer(await createTransfer(request));
  }

  function closeTransfer(): void {
    setTransfer(null);
    if (transfer !== null) {
      // If the request fails, the transfer ends at its expiry.
      void Promise.allSettled([deleteTransfer({ transferId: transfer.id })]);
    }
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={Monitor}
        label={t('computerTransfers.title')}
        onPress={createCode}
        requiresConnection
      />
      {transfer && (
        <Sheet title={t('computerTransfers.title')} onClose={closeTransfer}>
          <TransferStatus
            key={transfer.id}
            transfer={transfer}
            onNewCode={createCode}
            renderCompleted={(fileName) =>
              renderCompleted({ transferId: transfer.id, fileName, closeTransfer, createCode })
            }
          />
        </Sheet>
      )}
    </>
  );
}

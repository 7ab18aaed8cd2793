import { downloadPaperCopiesEndpoint } from '@brf/contract/forum';
import { listApartmentsEndpoint } from '@brf/contract/households';
import MailCheck from 'lucide-react-native/icons/mail-check';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../api/queries.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { Button } from '../../ui/button.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { useOpenFile } from '../files/use-open-file.ts';

export function PaperCopiesScreen(): ReactNode {
  const { t } = useTranslation();
  const { postId } = useRouteParams<'PaperCopies'>();
  const query = usePagedQuery(listApartmentsEndpoint, { filter: 'notJoined' });
  const openCopies = useOpenFile(downloadPaperCopiesEndpoint);
  const header = (
    <>
      <Text colour="textMuted">{t('forum.paperCopiesMessage')}</Text>
      <Button
        icon={Printer}
        label={t('forum.printPaperCopies')}
        onPress={() => openCopies({ postId }, `${t('forum.paperCopies')}.pdf`)}
        requiresConnection
      />
    </>
  );
  return (
    <Screen>
      <PagedList
        query={query}
        layout="rows"
        header={query.data?.length ? header : undefined}
        renderItem={({ apartmentNumber, streetAddress }) => (
          <ListRow title={t('common.apartment', { apartmentNumber })} subtitle={streetAddress} />
        )}
        empty={{
          icon: MailCheck,
          title: t('forum.noPaperCopies'),
          message: t('forum.noPaperCopiesHint'),
        }}
      />
    </Screen>
  );
}

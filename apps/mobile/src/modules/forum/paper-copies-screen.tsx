import { listApartmentsEndpoint } from '@brf/contract/core/households';
import { downloadPaperCopiesEndpoint } from '@brf/contract/modules/forum';
import MailCheck from 'lucide-react-native/icons/mail-check';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../api/queries.ts';
import { useOpenFile } from '../../core/files/use-open-file.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { Text } from '../../ui/content/text.tsx';
import { ListRow } from '../../ui/lists/list-row.tsx';
import { PagedList } from '../../ui/lists/paged-list.tsx';
import { Screen } from '../../ui/screens/screen.tsx';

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

import type { Post } from '@brf/contract/modules/forum';
import { downloadPosterEndpoint } from '@brf/contract/modules/forum/news-delivery';
import { useNavigation } from '@react-navigation/native';
import Printer from 'lucide-react-native/icons/printer';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenFile } from '../../../core/files/use-open-file.ts';
import { ListGroup, ListRow } from '../../../ui/lists/list-row.tsx';

/** What the board can do with a news item besides editing it. */
export function NewsActions({ news }: { news: Post }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPoster = useOpenFile(downloadPosterEndpoint);
  const postId = news.id;
  return (
    <ListGroup>
      {news.isImportant && news.scheduledAt === null && (
        <ListRow
          icon={Send}
          title={t('delivery.title')}
          subtitle={t('forum.deliveryHint')}
          onPress={() => navigation.navigate('NewsDelivery', { postId })}
        />
      )}
      <ListRow
        icon={Printer}
        title={t('forum.printPoster')}
        onPress={() => openPoster({ postId }, `${t('forum.poster')}.pdf`)}
      />
    </ListGroup>
  );
}

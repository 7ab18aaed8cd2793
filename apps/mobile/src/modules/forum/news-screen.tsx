import { listNewsEndpoint } from '@brf/contract/modules/forum';
import { useNavigation } from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../api/queries.ts';
import { useHasAccess } from '../../api/session-context.ts';
import { PagedList } from '../../ui/lists/paged-list.tsx';
import { Screen } from '../../ui/screens/screen.tsx';
import { PostCard } from './post-card.tsx';

export function NewsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManage = useHasAccess('manage_content');
  const query = usePagedQuery(listNewsEndpoint, {});
  const writeAction = {
    label: t('forum.writeNews'),
    icon: SquarePen,
    onPress: () => navigation.navigate('NewNews'),
  };
  return (
    <Screen>
      <PagedList
        query={query}
        layout="cards"
        hasStatelessItems
        renderItem={(post) => <PostCard post={post} />}
        empty={{ icon: Megaphone, title: t('forum.noNews'), message: t('forum.noNewsHint') }}
        floatingAction={canManage ? writeAction : undefined}
      />
    </Screen>
  );
}

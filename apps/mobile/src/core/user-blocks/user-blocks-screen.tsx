import { listUserBlocksEndpoint, unblockUserEndpoint } from '@brf/contract/core/user-blocks';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { usePagedQuery } from '../../api/queries.ts';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { Avatar } from '../../ui/content/avatar.tsx';
import { Text } from '../../ui/content/text.tsx';
import { ListRow } from '../../ui/lists/list-row.tsx';
import { PagedList } from '../../ui/lists/paged-list.tsx';
import { Screen } from '../../ui/screens/screen.tsx';

export function UserBlocksScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePagedQuery(listUserBlocksEndpoint, {});
  const unblockUser = useEndpointMutation(unblockUserEndpoint);
  return (
    <Screen>
      <PagedList
        query={query}
        layout="rows"
        header={<Text colour="textMuted">{t('userBlocks.hint')}</Text>}
        renderItem={({ id, name }) => (
          <ListRow
            leading={<Avatar name={name} />}
            title={name}
            trailing={
              <TextButton
                label={t('userBlocks.unblock')}
                onPress={() => unblockUser({ blockId: id })}
              />
            }
          />
        )}
        empty={{
          icon: Ban,
          title: t('userBlocks.empty'),
          message: t('userBlocks.emptyHint'),
        }}
      />
    </Screen>
  );
}

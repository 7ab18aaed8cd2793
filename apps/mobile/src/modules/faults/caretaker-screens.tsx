import {
  inviteCaretakerEndpoint,
  listCaretakersEndpoint,
  removeCaretakerEndpoint,
  type Caretaker,
} from '@brf/contract/modules/faults/caretakers';
import { useNavigation } from '@react-navigation/native';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { usePagedQuery } from '../../api/queries.ts';
import { EmailField } from '../../core/accounts/email-field.tsx';
import { ActionMenu } from '../../ui/buttons/action-menu.tsx';
import { Avatar } from '../../ui/content/avatar.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';
import { ListRow } from '../../ui/lists/list-row.tsx';
import { PagedList } from '../../ui/lists/paged-list.tsx';
import { Screen } from '../../ui/screens/screen.tsx';

function CaretakerRow({ caretaker: { id, name, email } }: { caretaker: Caretaker }): ReactNode {
  const { t } = useTranslation();
  const removeCaretaker = useEndpointMutation(removeCaretakerEndpoint);
  const removeAction = {
    label: t('faults.removeCaretaker'),
    icon: Trash,
    confirmation: t('faults.removeCaretakerQuestion', { name }),
    onPress: () => removeCaretaker({ membershipId: id }),
  };
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={email}
      trailing={<ActionMenu title={t('common.optionsFor', { name })} actions={[removeAction]} />}
    />
  );
}

export function CaretakersScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePagedQuery(listCaretakersEndpoint, {});
  return (
    <Screen>
      <PagedList
        query={query}
        layout="rows"
        renderItem={(caretaker) => <CaretakerRow caretaker={caretaker} />}
        empty={{
          icon: HardHat,
          title: t('faults.noCaretakers'),
          message: t('faults.caretakerHint'),
        }}
        floatingAction={{
          label: t('faults.invite'),
          icon: Plus,
          onPress: () => navigation.navigate('InviteCaretaker'),
        }}
      />
    </Screen>
  );
}

export function InviteCaretakerScreen(): ReactNode {
  const { t } = useTranslation();
  const closeAfterSave = useCloseAfterSave(t('faults.caretakerInvited'));
  const inviteCaretaker = useEndpointMutation(inviteCaretakerEndpoint);
  const form = useZodForm(inviteCaretakerEndpoint.input, { name: '', email: '' });

  return (
    <FormScreen
      form={form}
      submitLabel={t('faults.sendInvite')}
      onSubmit={(invite) => closeAfterSave(inviteCaretaker(invite))}
    >
      <Notice message={t('faults.caretakerHint')} />
      <TextField
        control={form.control}
        name="name"
        label={t('accounts.name')}
        autoCapitalize="words"
      />
      <EmailField control={form.control} name="email" />
    </FormScreen>
  );
}

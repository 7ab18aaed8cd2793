import { updateProfileEndpoint } from '@brf/contract/core/accounts';
import { formatPhone } from '@brf/contract/values/phone';
import { useNavigation } from '@react-navigation/native';
import AtSign from 'lucide-react-native/icons/at-sign';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useSession } from '../../api/session-context.ts';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { PhoneField } from './phone-field.tsx';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeAfterSave = useCloseAfterSave();
  const { user } = useSession();
  const updateProfile = useEndpointMutation(updateProfileEndpoint);
  const form = useZodForm(updateProfileEndpoint.input, {
    name: user.name,
    phone: formatPhone(user.phone),
  });

  return (
    <FormScreen
      form={form}
      submitLabel={t('common.save')}
      onSubmit={(profile) => closeAfterSave(updateProfile(profile))}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('accounts.name')}
        hint={t('accounts.nameMessage')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <PhoneField
        control={form.control}
        name="phone"
        hint={t('accounts.phoneHint')}
        autoComplete="tel"
      />
      <ListGroup>
        <ListRow
          icon={AtSign}
          title={t('personalData.email.title')}
          subtitle={user.email}
          onPress={() => navigation.navigate('ChangeEmail')}
        />
      </ListGroup>
    </FormScreen>
  );
}

import { updateProfileEndpoint } from '@brf/contract/accounts';
import type { ParsedInput } from '@brf/contract/endpoint';
import { formatPhone } from '@brf/contract/phone';
import { useNavigation } from '@react-navigation/native';
import AtSign from 'lucide-react-native/icons/at-sign';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useSession } from '../../api/session-context.ts';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useZodForm } from '../../ui/form/use-zod-form.ts';
import { ListGroup, ListRow } from '../../ui/list-row.tsx';
import { useFeedback } from '../../ui/use-feedback.ts';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const { user } = useSession();
  const updateProfile = useEndpointMutation(updateProfileEndpoint);
  const form = useZodForm(updateProfileEndpoint.input, {
    name: user.name,
    phone: formatPhone(user.phone),
  });

  async function saveProfile(profile: ParsedInput<typeof updateProfileEndpoint>): Promise<void> {
    await updateProfile(profile);
    showSuccess(t('common.saved'));
    navigation.goBack();
  }

  return (
    <FormScreen form={form} submitLabel={t('common.save')} onSubmit={saveProfile}>
      <TextField
        control={form.control}
        name="name"
        label={t('accounts.name')}
        hint={t('accounts.nameMessage')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField
        control={form.control}
        name="phone"
        label={t('accounts.phone')}
        hint={t('accounts.phoneHint')}
        invalidMessage={t('accounts.phoneInvalid')}
        inputMode="tel"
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

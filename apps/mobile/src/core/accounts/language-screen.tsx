import { chooseLanguageEndpoint } from '@brf/contract/core/accounts';
import { languageSchema } from '@brf/contract/values/fields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useSession } from '../../api/session-context.ts';
import { Caption } from '../../ui/content/text.tsx';
import { RadioList } from '../../ui/inputs/radio-list.tsx';
import { ScrollScreen } from '../../ui/screens/scroll-screen.tsx';

export function LanguageScreen(): ReactNode {
  const { t } = useTranslation();
  const { user } = useSession();
  const chooseLanguage = useEndpointMutation(chooseLanguageEndpoint);
  return (
    <ScrollScreen>
      <RadioList
        options={[
          { value: null, label: t('accounts.deviceLanguage') },
          ...languageSchema.options.map((value) => ({
            value,
            label: t(`accounts.languages.${value}`),
          })),
        ]}
        value={user.hasChosenLanguage ? user.language : null}
        onChange={(language) => language !== 'unknown' && chooseLanguage({ language })}
      />
      <Caption>{t('accounts.languageHint')}</Caption>
    </ScrollScreen>
  );
}

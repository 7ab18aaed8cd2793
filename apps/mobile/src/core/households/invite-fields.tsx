import type { redeemInviteEndpoint } from '@brf/contract/core/households';
import type { EndpointInput } from '@brf/contract/protocol/endpoint';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../ui/form/text-field.tsx';
import { TermsOfUseButton } from '../terms-of-use/terms-of-use.tsx';

export type InviteValues = EndpointInput<typeof redeemInviteEndpoint>;

export function InviteFields({ control }: { control: Control<InviteValues> }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name="code"
        label={t('households.inviteCode')}
        placeholder="XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="apartmentNumber"
        label={t('households.apartmentNumber')}
        hint={t('households.apartmentNumberHint')}
        invalidMessage={t('households.apartmentNumberInvalid')}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
      />
      <TermsOfUseButton />
    </>
  );
}

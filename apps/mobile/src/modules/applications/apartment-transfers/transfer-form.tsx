import { personKindSchema } from '@brf/contract/core/registers';
import { largeAmountOreSchema } from '@brf/contract/modules/applications';
import {
  apartmentTransferFieldsSchema,
  MAX_OWNER_COUNT,
  newOwnerSchema,
  type ApartmentTransfer,
} from '@brf/contract/modules/applications/apartment-transfers';
import { formatPhone } from '@brf/contract/values/phone';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { EmailField } from '../../../core/accounts/email-field.tsx';
import { PhoneField } from '../../../core/accounts/phone-field.tsx';
import { AttachmentsField } from '../../../core/files/attachments-field.tsx';
import { draftFilesSchema } from '../../../core/files/use-file-uploader.ts';
import { ApartmentHeading } from '../../../core/households/apartment-heading.tsx';
import { Button } from '../../../ui/buttons/button.tsx';
import { Section } from '../../../ui/content/section.tsx';
import { Notice } from '../../../ui/feedback/notice.tsx';
import { ChoiceField } from '../../../ui/form/choice-field.tsx';
import { DateTimeField } from '../../../ui/form/date-time-field.tsx';
import { FormScreen } from '../../../ui/form/form-screen.tsx';
import {
  AmountField,
  createAmountFieldSchema,
  createDecimalFieldSchema,
  DecimalField,
  formatDecimal,
} from '../../../ui/form/number-fields.tsx';
import { SwitchField } from '../../../ui/form/switch-field.tsx';
import { TextField } from '../../../ui/form/text-field.tsx';
import type { FirstAttempt } from '../../../ui/form/use-new-record.ts';
import { useZodForm } from '../../../ui/form/use-zod-form.ts';

const formSchema = apartmentTransferFieldsSchema.omit({ attachmentIds: true }).extend({
  owners: z
    .array(
      newOwnerSchema.extend({
        ownershipShare: createDecimalFieldSchema(newOwnerSchema.shape.ownershipShare),
      }),
    )
    .min(1),
  priceOre: createAmountFieldSchema(largeAmountOreSchema),
  attachments: draftFilesSchema,
});
type FormInput = z.input<typeof formSchema>;
export type FormValues = z.output<typeof formSchema>;

export const newOwner: FormInput['owners'][number] = {
  personId: null,
  kind: 'individual',
  name: '',
  email: '',
  phone: '',
  postalAddress: '',
  isProtected: false,
  ownershipShare: '',
};

export function getOwnerInput(
  owner: ApartmentTransfer['owners'][number],
): FormInput['owners'][number] {
  return {
    ...owner,
    kind: personKindSchema.catch('individual').parse(owner.kind),
    phone: formatPhone(owner.phone),
    ownershipShare: formatDecimal(owner.ownershipShare),
  };
}

interface OwnersFieldProps {
  control: Control<FormInput, unknown, FormValues>;
  /** The household's persons, who can be added without typing. */
  residents: FormInput['owners'];
}

function OwnersField({ control, residents }: OwnersFieldProps): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'owners' });
  const otherResidents = residents.filter(
    ({ personId }) => !fields.some((field) => field.personId === personId),
  );
  return (
    <>
      {fields.map(({ id, personId, name }, index) => (
        <Section
          key={id}
          title={personId === null ? t('apartmentTransfers.newOwner', { number: index + 1 }) : name}
          action={
            fields.length > 1
              ? { label: t('common.delete'), onPress: () => remove(index) }
              : undefined
          }
        >
          {personId === null && (
            <>
              <TextField
                control={control}
                name={`owners.${index}.name`}
                label={t('registers.name')}
                autoCapitalize="words"
              />
              <ChoiceField
                control={control}
                name={`owners.${index}.kind`}
                label={t('registers.kind')}
                options={personKindSchema.options.map((value) => ({
                  value,
                  label: t(`registers.kinds.${value}`),
                }))}
              />
              <EmailField control={control} name={`owners.${index}.email`} />
              <PhoneField control={control} name={`owners.${index}.phone`} />
              <TextField
                control={control}
                name={`owners.${index}.postalAddress`}
                label={t('registers.postalAddress')}
                hint={t('apartmentTransfers.postalAddressHint')}
              />
              <SwitchField
                control={control}
                name={`owners.${index}.isProtected`}
                label={t('registers.protectedIdentity')}
              />
            </>
          )}
          <DecimalField
            control={control}
            name={`owners.${index}.ownershipShare`}
            label={t('registers.ownershipShare')}
            hint={t('registers.ownershipShareHint')}
          />
        </Section>
      ))}
      {otherResidents.map((resident) => (
        <Button
          key={resident.personId}
          variant="secondary"
          icon={Plus}
          label={resident.name}
          onPress={() => append(resident)}
        />
      ))}
      {fields.length < MAX_OWNER_COUNT && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('apartmentTransfers.addOwner')}
          onPress={() => append(newOwner)}
        />
      )}
    </>
  );
}

interface TransferFormProps extends Pick<OwnersFieldProps, 'residents'> {
  apartmentId: string;
  initialValues: FormInput;
  onSave: (values: FormValues) => Promise<unknown>;
  uploadProgress: number | null;
  firstAttempt?: FirstAttempt;
}

export function TransferForm({
  apartmentId,
  initialValues,
  residents,
  onSave,
  ...screenProps
}: TransferFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(formSchema, initialValues);
  const { control } = form;
  return (
    <FormScreen form={form} submitLabel={t('common.save')} onSubmit={onSave} {...screenProps}>
      <ApartmentHeading apartmentId={apartmentId} />
      <AmountField
        control={control}
        name="priceOre"
        label={t('apartmentTransfers.price')}
        hint={t('apartmentTransfers.priceHint')}
      />
      <DateTimeField
        control={control}
        name="contractDate"
        mode="date"
        label={t('apartmentTransfers.contractDate')}
      />
      <DateTimeField
        control={control}
        name="takeoverDate"
        mode="date"
        label={t('apartmentTransfers.takeoverDate')}
      />
      <AttachmentsField control={control} name="attachments" maxCount={1} />
      <Notice message={t('apartmentTransfers.ownersHint')} />
      <OwnersField control={control} residents={residents} />
    </FormScreen>
  );
}

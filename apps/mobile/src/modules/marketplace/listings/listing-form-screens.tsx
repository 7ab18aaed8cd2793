import {
  createListingEndpoint,
  downloadListingPhotoEndpoint,
  getListingEndpoint,
  listingFieldsSchema,
  listingTypeSchema,
  sellTermsSchema,
  unpricedTermsSchema,
  updateListingEndpoint,
  type Listing,
  type ListingFields,
} from '@brf/contract/modules/marketplace';
import { getSellerOnboardingEndpoint } from '@brf/contract/modules/marketplace/sales';
import { addDays } from '@brf/contract/values/dates';
import { formatPlainAmount } from '@brf/contract/values/money';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useEndpointMutation } from '../../../api/mutations.ts';
import { useEndpointQuery } from '../../../api/queries.ts';
import { useRecordId } from '../../../api/use-record-id.ts';
import { PhotosField } from '../../../core/files/photos-field.tsx';
import { draftFilesSchema, useFileUploader } from '../../../core/files/use-file-uploader.ts';
import { useFileUrl } from '../../../core/files/use-file-url.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { useRouteParams } from '../../../navigation/use-route-params.ts';
import { ChoiceField } from '../../../ui/form/choice-field.tsx';
import { DateTimeField } from '../../../ui/form/date-time-field.tsx';
import { FormLoader } from '../../../ui/form/form-loader.tsx';
import { FormScreen } from '../../../ui/form/form-screen.tsx';
import { AmountField, createAmountFieldSchema } from '../../../ui/form/number-fields.tsx';
import { TextField } from '../../../ui/form/text-field.tsx';
import { useCloseAfterSave } from '../../../ui/form/use-close-after-save.ts';
import { useZodForm } from '../../../ui/form/use-zod-form.ts';
import {
  SellerOnboardingNotice,
  type SellerOnboardingQuery,
} from '../sales/seller-onboarding-notice.tsx';
import { listingTemplates, removeEmptyPrompts } from './listing-templates.ts';

const DEFAULT_LENDING_DAY_COUNT = 180;

const formSchema = listingFieldsSchema.omit({ photoIds: true }).extend({
  photos: draftFilesSchema,
  terms: z.discriminatedUnion('type', [
    sellTermsSchema.extend({ priceOre: createAmountFieldSchema(sellTermsSchema.shape.priceOre) }),
    unpricedTermsSchema,
  ]),
});

interface ListingFormProps {
  defaultValues: z.input<typeof formSchema>;
  canChooseType?: boolean;
  onboardingQuery: SellerOnboardingQuery;
  submitLabel: string;
  onSave: (fields: ListingFields) => Promise<void>;
}

function ListingForm({
  defaultValues,
  canChooseType = false,
  onboardingQuery,
  submitLabel,
  onSave,
}: ListingFormProps): ReactNode {
  const { t } = useTranslation();
  const { getToday } = useFormatters();
  const { uploadPhotos, uploadProgress } = useFileUploader();
  const form = useZodForm(formSchema, defaultValues);
  const { control } = form;
  const listingType = useWatch({ control, name: 'terms.type' });
  return (
    <FormScreen
      form={form}
      submitLabel={submitLabel}
      onSubmit={async ({ photos, ...fields }) =>
        onSave({ ...fields, photoIds: await uploadPhotos(photos) })
      }
      uploadProgress={uploadProgress}
    >
      {canChooseType && (
        <ChoiceField
          control={control}
          name="terms.type"
          label={t('marketplace.form.type')}
          options={listingTypeSchema.options.map((value) => ({
            value,
            label: t(`marketplace.types.${value}`),
          }))}
        />
      )}
      {listingType === 'sell' && <SellerOnboardingNotice query={onboardingQuery} />}
      <TextField control={control} name="title" label={t('marketplace.form.title')} />
      {listingType === 'sell' && (
        <AmountField
          control={control}
          name="terms.priceOre"
          label={t('marketplace.form.price')}
          hint={t('marketplace.form.priceHint')}
        />
      )}
      {listingType === 'lend' && (
        <DateTimeField
          control={control}
          name="terms.lendUntil"
          label={t('marketplace.form.lendUntil')}
          mode="date"
          minDate={getToday()}
        />
      )}
      <TextField
        control={control}
        name="description"
        label={t('marketplace.form.description')}
        multiline
      />
      <PhotosField control={control} name="photos" />
    </FormScreen>
  );
}

export function NewListingScreen(): ReactNode {
  const { t } = useTranslation();
  const { getToday } = useFormatters();
  const closeAfterSave = useCloseAfterSave(t('marketplace.form.published'));
  const { template } = useRouteParams<'NewListing'>();
  const [id] = useRecordId();
  const onboardingQuery = useEndpointQuery(getSellerOnboardingEndpoint, {});
  const createListing = useEndpointMutation(createListingEndpoint);
  const isBlank = template === 'blank';
  const description = isBlank ? '' : t(`marketplace.templates.${template}.description`);
  const terms = {
    type: listingTemplates[template].type,
    priceOre: '',
    lendUntil: addDays(getToday(), DEFAULT_LENDING_DAY_COUNT),
  };

  return (
    <ListingForm
      defaultValues={{ title: '', description, terms, photos: [] }}
      canChooseType={isBlank}
      onboardingQuery={onboardingQuery}
      submitLabel={t('marketplace.form.publish')}
      onSave={(fields) =>
        closeAfterSave(
          createListing({
            id,
            ...fields,
            description: removeEmptyPrompts(fields.description, description),
          }),
        )
      }
    />
  );
}

export function EditListingScreen(): ReactNode {
  const { t } = useTranslation();
  const { listingId } = useRouteParams<'EditListing'>();
  const query = useEndpointQuery(getListingEndpoint, { listingId });
  const onboardingQuery = useEndpointQuery(getSellerOnboardingEndpoint, {});
  const updateListing = useEndpointMutation(updateListingEndpoint);
  const closeAfterSave = useCloseAfterSave();
  const getFileUrl = useFileUrl(downloadListingPhotoEndpoint);

  function getFormValues(listing: Listing): z.input<typeof formSchema> {
    const terms = {
      type: listing.type,
      priceOre: formatPlainAmount(listing.priceOre),
      lendUntil: listing.lendUntil ?? '',
    };
    const photos = listing.photos.map(({ id }) => ({
      id,
      name: '',
      uri: getFileUrl({ listingId, fileId: id, variant: 'thumbnail' }),
    }));
    return { title: listing.title, description: listing.description, terms, photos };
  }

  return (
    <FormLoader query={query}>
      {(listing) => (
        <ListingForm
          defaultValues={getFormValues(listing)}
          onboardingQuery={onboardingQuery}
          submitLabel={t('common.save')}
          onSave={(fields) => closeAfterSave(updateListing({ listingId, ...fields }))}
        />
      )}
    </FormLoader>
  );
}

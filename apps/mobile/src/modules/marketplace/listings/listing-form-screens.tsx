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
  type ListingType,
} from '@brf/contract/modules/marketplace';
import { getSellerOnboardingEndpoint } from '@brf/contract/modules/marketplace/sales';
import { addDays } from '@brf/contract/values/dates';
import { formatAmount } from '@brf/contract/values/money';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useEndpointMutation } from '../../../api/mutations.ts';
import { useEndpointQuery } from '../../../api/queries.ts';
import { EstimatedProceedsCard } from '../../../core/billing/proceeds-card.tsx';
import { DraftLoader, useDraftAutosave, type Draft } from '../../../core/files/form-draft.tsx';
import { PhotosField } from '../../../core/files/photos-field.tsx';
import { draftFilesSchema, useFileUploader } from '../../../core/files/use-file-uploader.ts';
import { useFileUrl } from '../../../core/files/use-file-url.ts';
import { joinDetails } from '../../../i18n/join-details.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { useRouteParams } from '../../../navigation/use-route-params.ts';
import { ChoiceField } from '../../../ui/form/choice-field.tsx';
import { DateTimeField } from '../../../ui/form/date-time-field.tsx';
import { FormLoader } from '../../../ui/form/form-loader.tsx';
import { FormScreen } from '../../../ui/form/form-screen.tsx';
import {
  AmountField,
  createAmountFieldSchema,
  formatAmountInput,
} from '../../../ui/form/number-fields.tsx';
import { TextField } from '../../../ui/form/text-field.tsx';
import { useCloseAfterSave } from '../../../ui/form/use-close-after-save.ts';
import { useNewRecord, type FirstAttempt } from '../../../ui/form/use-new-record.ts';
import { useZodForm } from '../../../ui/form/use-zod-form.ts';
import { UnknownRecordScreen } from '../../../ui/screens/unknown-record-screen.tsx';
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

type FormValues = z.input<typeof formSchema>;

const draftSchema = z.object({
  title: z.string(),
  description: z.string(),
  photos: draftFilesSchema,
  terms: z.object({ type: listingTypeSchema, priceOre: z.string(), lendUntil: z.string() }),
});

interface ListingFormProps {
  firstAttempt?: FirstAttempt;
  listingId: string;
  draft?: Draft<FormValues>;
  defaultValues: FormValues;
  canChooseType?: boolean;
  onboardingQuery: SellerOnboardingQuery;
  submitLabel: string;
  onSave: (fields: ListingFields) => Promise<void>;
}

function ListingForm({
  listingId,
  draft,
  defaultValues,
  canChooseType = false,
  onboardingQuery,
  submitLabel,
  onSave,
  firstAttempt,
}: ListingFormProps): ReactNode {
  const { t } = useTranslation();
  const { getToday } = useFormatters();
  const { uploadPhotos, uploadProgress } = useFileUploader();
  const form = useZodForm(formSchema, defaultValues);
  useDraftAutosave(form, listingId, draft);
  const { control } = form;
  const listingType = useWatch({ control, name: 'terms.type' });
  const priceText = useWatch({ control, name: 'terms.priceOre' });
  return (
    <FormScreen
      form={form}
      firstAttempt={firstAttempt}
      submitLabel={submitLabel}
      onSubmit={async ({ photos, ...fields }) =>
        onSave({ ...fields, photoIds: await uploadPhotos(photos, listingId) })
      }
      uploadProgress={uploadProgress}
      onDiscard={draft?.closeDraft}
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
      {listingType === 'sell' && <EstimatedProceedsCard priceText={priceText} />}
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

function NewListingForm({ draft }: { draft: Draft<FormValues> }): ReactNode {
  const { t } = useTranslation();
  const { getToday } = useFormatters();
  const closeAfterSave = useCloseAfterSave(t('marketplace.form.published'));
  const { template } = useRouteParams<'NewListing'>();
  const updateListing = useEndpointMutation(updateListingEndpoint);
  const onboardingQuery = useEndpointQuery(getSellerOnboardingEndpoint, {});
  const createListing = useEndpointMutation(createListingEndpoint);
  const isBlank = template === 'blank';
  const description = isBlank ? '' : t(`marketplace.templates.${template}.description`);
  const terms = {
    type: listingTemplates[template].type,
    priceOre: '',
    lendUntil: addDays(getToday(), DEFAULT_LENDING_DAY_COUNT),
  };

  const { id, submitRecord, firstAttempt } = useNewRecord<ListingFields>({
    initialId: draft.restored?.id,
    createRecord: (fields, newId) => createListing({ ...fields, id: newId }).then(draft.closeDraft),
    editRecord: (fields, listingId) =>
      updateListing({ ...fields, listingId }).then(draft.closeDraft),
    describeRecord(storedFields) {
      const listing = listingFieldsSchema.parse(storedFields);
      return joinDetails(
        listing.title,
        listing.terms.type === 'sell' && formatAmount(listing.terms.priceOre),
        listing.description,
      );
    },
  });

  return (
    <ListingForm
      listingId={id}
      draft={draft}
      firstAttempt={firstAttempt}
      defaultValues={draft.restored?.values ?? { title: '', description, terms, photos: [] }}
      canChooseType={isBlank}
      onboardingQuery={onboardingQuery}
      submitLabel={t('marketplace.form.publish')}
      onSave={(fields) =>
        closeAfterSave(
          submitRecord({
            ...fields,
            description: removeEmptyPrompts(fields.description, description),
          }),
        )
      }
    />
  );
}

export function NewListingScreen(): ReactNode {
  const { template } = useRouteParams<'NewListing'>();
  return (
    <DraftLoader<FormValues> name={`listing-draft-${template}`} schema={draftSchema}>
      {(draft) => <NewListingForm draft={draft} />}
    </DraftLoader>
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

  function getFormValues(listing: Listing, type: ListingType): FormValues {
    const terms = {
      type,
      priceOre: formatAmountInput(listing.priceOre),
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
      {(listing) =>
        listing.type === 'unknown' ? (
          <UnknownRecordScreen />
        ) : (
          <ListingForm
            listingId={listingId}
            defaultValues={getFormValues(listing, listing.type)}
            onboardingQuery={onboardingQuery}
            submitLabel={t('common.save')}
            onSave={(fields) => closeAfterSave(updateListing({ listingId, ...fields }))}
          />
        )
      }
    </FormLoader>
  );
}

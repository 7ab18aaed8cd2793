import { getListingEndpoint, type Listing } from '@brf/contract/modules/marketplace';
import {
  createListingRequestEndpoint,
  loanPeriodSchema,
  withdrawListingRequestEndpoint,
  type LoanPeriod,
} from '@brf/contract/modules/marketplace/requests';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../../api/mutations.ts';
import { useEndpointQuery } from '../../../api/queries.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { useRouteParams } from '../../../navigation/use-route-params.ts';
import { DateTimeField } from '../../../ui/form/date-time-field.tsx';
import { FormScreen } from '../../../ui/form/form-screen.tsx';
import { useCloseAfterSave } from '../../../ui/form/use-close-after-save.ts';
import { useFollowingEndDate } from '../../../ui/form/use-following-end-date.ts';
import { useNewRecord } from '../../../ui/form/use-new-record.ts';
import { useZodForm } from '../../../ui/form/use-zod-form.ts';
import { ListGroup, ListRow } from '../../../ui/lists/list-row.tsx';
import { ScreenLoader } from '../../../ui/screens/scroll-screen.tsx';
import { listingTypeIcons } from '../listings/listing-templates.ts';
import { useListingTerms } from '../listings/use-listing-terms.ts';

function LoanRequestForm({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const closeAfterSave = useCloseAfterSave(t('marketplace.requests.sent'));
  const { getToday, formatDateRange } = useFormatters();
  const today = getToday();
  const terms = useListingTerms(listing);

  const createRequest = useEndpointMutation(createListingRequestEndpoint);
  const withdrawRequest = useEndpointMutation(withdrawListingRequestEndpoint);
  const { submitRecord, firstAttempt } = useNewRecord<LoanPeriod>({
    createRecord: (loanPeriod, id) =>
      closeAfterSave(createRequest({ id, listingId: listing.id, loanPeriod })),
    cancelRecord: (requestId) => withdrawRequest({ requestId }),
    describeRecord(storedFields) {
      const { startsOn, endsOn } = loanPeriodSchema.parse(storedFields);
      return formatDateRange(startsOn, endsOn);
    },
  });

  const form = useZodForm(loanPeriodSchema, { startsOn: today, endsOn: today });
  const startsOn = useWatch({ control: form.control, name: 'startsOn' });
  const maxDate = listing.lendUntil ?? undefined;
  useFollowingEndDate(form, 'startsOn', 'endsOn');

  return (
    <FormScreen
      form={form}
      submitLabel={t('marketplace.requests.send')}
      onSubmit={submitRecord}
      firstAttempt={firstAttempt}
    >
      <ListGroup>
        <ListRow icon={listingTypeIcons.lend} title={listing.title} subtitle={terms} />
      </ListGroup>
      <DateTimeField
        control={form.control}
        name="startsOn"
        label={t('marketplace.requests.startsOn')}
        mode="date"
        minDate={today}
        maxDate={maxDate}
      />
      <DateTimeField
        control={form.control}
        name="endsOn"
        label={t('marketplace.requests.endsOn')}
        mode="date"
        minDate={startsOn}
        maxDate={maxDate}
      />
    </FormScreen>
  );
}

export function LoanRequestScreen(): ReactNode {
  const { listingId } = useRouteParams<'LoanRequest'>();
  const query = useEndpointQuery(getListingEndpoint, { listingId });
  return (
    <ScreenLoader query={query}>{(listing) => <LoanRequestForm listing={listing} />}</ScreenLoader>
  );
}

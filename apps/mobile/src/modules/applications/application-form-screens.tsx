import {
  decideApplicationEndpoint,
  removeApplicationEntryEndpoint,
  requestInformationEndpoint,
  shortenSubletEndpoint,
} from '@brf/contract/modules/applications';
import { addDays } from '@brf/contract/values/dates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { getLabelKey } from '../../i18n/label-key.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { Notice } from '../../ui/feedback/notice.tsx';
import { DateTimeField } from '../../ui/form/date-time-field.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useNewRecord } from '../../ui/form/use-new-record.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';
import { DecisionForm } from './decision-form.tsx';

export function ApplicationDecisionScreen(): ReactNode {
  const { t } = useTranslation();
  const { application } = useRouteParams<'ApplicationDecision'>();
  const decideApplication = useEndpointMutation(decideApplicationEndpoint);
  return (
    <DecisionForm
      period={application}
      approvalHint={t(getLabelKey(`applications.approvalHints.${application.kind}`))}
      onDecide={(values) => decideApplication({ ...values, applicationId: application.id })}
    />
  );
}

const requestSchema = requestInformationEndpoint.input.pick({ body: true });

export function InformationRequestScreen(): ReactNode {
  const { t } = useTranslation();
  const { applicationId } = useRouteParams<'InformationRequest'>();
  const closeAfterSave = useCloseAfterSave();
  const requestInformation = useEndpointMutation(requestInformationEndpoint);
  const removeEntry = useEndpointMutation(removeApplicationEntryEndpoint);
  const form = useZodForm(requestSchema, { body: '' });
  const { submitRecord, firstAttempt } = useNewRecord<{ body: string }>({
    createRecord: ({ body }, id) => closeAfterSave(requestInformation({ applicationId, id, body })),
    cancelRecord: (entryId) => removeEntry({ applicationId, entryId }),
    describeRecord: (storedFields) => requestSchema.parse(storedFields).body,
  });
  return (
    <FormScreen
      form={form}
      submitLabel={t('common.send')}
      onSubmit={submitRecord}
      firstAttempt={firstAttempt}
    >
      <TextField
        control={form.control}
        name="body"
        label={t('applications.whatIsMissing')}
        multiline
      />
    </FormScreen>
  );
}

export function SubletLastDayScreen(): ReactNode {
  const { t } = useTranslation();
  const { getToday } = useFormatters();
  const {
    id: applicationId,
    firstDay,
    lastDay,
    sublet,
  } = useRouteParams<'SubletLastDay'>().application;
  const closeAfterSave = useCloseAfterSave();
  const shortenSublet = useEndpointMutation(shortenSubletEndpoint);
  const maxDate = sublet === null ? lastDay : addDays(sublet.endsOn, -1);
  const form = useZodForm(shortenSubletEndpoint.input, { applicationId, lastDay: maxDate });
  return (
    <FormScreen
      form={form}
      submitLabel={t('common.save')}
      onSubmit={(values) => closeAfterSave(shortenSublet(values))}
    >
      <DateTimeField
        control={form.control}
        name="lastDay"
        mode="date"
        label={t('sublets.lastDay')}
        minDate={firstDay > getToday() ? firstDay : getToday()}
        maxDate={maxDate}
      />
      <Notice message={t('applications.endEarlyHint')} />
    </FormScreen>
  );
}

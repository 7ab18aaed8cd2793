import {
  getMeetingSettingsEndpoint,
  meetingSettingsSchema,
  updateMeetingSettingsEndpoint,
  type MeetingSettings,
} from '@brf/contract/modules/meetings';
import { addMonths } from '@brf/contract/values/dates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../../api/mutations.ts';
import { useEndpointQuery } from '../../../api/queries.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { Section } from '../../../ui/content/section.tsx';
import { Notice } from '../../../ui/feedback/notice.tsx';
import { ChoiceField } from '../../../ui/form/choice-field.tsx';
import { OptionalDateField } from '../../../ui/form/date-time-field.tsx';
import { VersionedFormLoader } from '../../../ui/form/form-loader.tsx';
import { FormScreen } from '../../../ui/form/form-screen.tsx';
import {
  createDecimalFieldSchema,
  createIntegerFieldSchema,
  formatDecimal,
  IntegerField,
} from '../../../ui/form/number-fields.tsx';
import { useCloseAfterSave } from '../../../ui/form/use-close-after-save.ts';
import { useZodForm } from '../../../ui/form/use-zod-form.ts';
import type { Option } from '../../../ui/inputs/chips.tsx';
import { UnknownRecordScreen } from '../../../ui/screens/unknown-record-screen.tsx';

const { shape } = meetingSettingsSchema;
const formSchema = meetingSettingsSchema.omit({ version: true }).extend({
  motionDeadlineDays: createDecimalFieldSchema(shape.motionDeadlineDays),
  maxProxyCount: createIntegerFieldSchema(shape.maxProxyCount),
});

function SettingsForm({
  settings: { version, ...settings },
}: {
  settings: MeetingSettings;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDateWith, getToday } = useFormatters();
  const closeAfterSave = useCloseAfterSave();
  const updateSettings = useEndpointMutation(updateMeetingSettingsEndpoint);
  const form = useZodForm(formSchema, {
    ...settings,
    motionDeadlineDays: formatDecimal(settings.motionDeadlineDays),
    maxProxyCount: String(settings.maxProxyCount),
  });
  const { control } = form;
  const monthOptions = Array.from({ length: 12 }, (_value, index) => ({
    value: index + 1,
    label: formatDateWith(`${addMonths('2000-01', index)}-01`, { month: 'short' }),
  }));
  const createWeekOptions = (weekCounts: number[]): Option<number>[] =>
    weekCounts.map((value) => ({
      value,
      label: t('meetings.settings.weeks', { weekCount: value }),
    }));

  return (
    <FormScreen
      form={form}
      submitLabel={t('common.save')}
      onSubmit={(values) => closeAfterSave(updateSettings({ ...values, version }))}
    >
      <Notice message={t('meetings.settings.hint')} />
      <ChoiceField
        control={control}
        name="financialYearEndMonth"
        label={t('meetings.settings.yearEnd')}
        options={monthOptions}
      />
      <IntegerField
        control={control}
        name="motionDeadlineDays"
        label={t('meetings.settings.motionDeadline')}
        hint={t('meetings.settings.motionDeadlineHint')}
      />
      <Section title={t('meetings.notice.title')} />
      <ChoiceField
        control={control}
        name="maxNoticeWeeks"
        label={t('meetings.settings.maxNotice')}
        options={createWeekOptions([4, 5, 6])}
      />
      <ChoiceField
        control={control}
        name="minOrdinaryNoticeWeeks"
        label={t('meetings.settings.minOrdinaryNotice')}
        options={createWeekOptions([2, 3, 4])}
      />
      <ChoiceField
        control={control}
        name="minExtraNoticeWeeks"
        label={t('meetings.settings.minExtraNotice')}
        options={createWeekOptions([2, 3, 4])}
      />
      <OptionalDateField
        control={control}
        name="electronicNoticeResolvedOn"
        switchLabel={t('meetings.settings.electronic')}
        label={t('meetings.settings.resolvedOn')}
        initialDate={getToday()}
      />
      <Section title={t('meetings.settings.proxies')} />
      <ChoiceField
        control={control}
        name="proxyEligibility"
        label={t('meetings.settings.eligibility')}
        options={shape.proxyEligibility.options.map((value) => ({
          value,
          label: t(`meetings.settings.eligibilities.${value}`),
        }))}
      />
      <IntegerField
        control={control}
        name="maxProxyCount"
        label={t('meetings.settings.maxProxyCount')}
      />
    </FormScreen>
  );
}

export function MeetingSettingsScreen(): ReactNode {
  const query = useEndpointQuery(getMeetingSettingsEndpoint, {});
  return (
    <VersionedFormLoader query={query}>
      {({ proxyEligibility, ...settings }) =>
        proxyEligibility === 'unknown' ? (
          <UnknownRecordScreen />
        ) : (
          <SettingsForm settings={{ ...settings, proxyEligibility }} />
        )
      }
    </VersionedFormLoader>
  );
}

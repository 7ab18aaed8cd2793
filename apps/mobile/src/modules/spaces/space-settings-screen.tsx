import {
  getSpaceSettingsEndpoint,
  spaceSettingsSchema,
  updateSpaceSettingsEndpoint,
  type SpaceSettings,
} from '@brf/contract/modules/spaces';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { VersionedFormLoader } from '../../ui/form/form-loader.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { createIntegerFieldSchema, IntegerField } from '../../ui/form/number-fields.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';

const settingsSchema = z.object({
  offerDayCount: createIntegerFieldSchema(spaceSettingsSchema.shape.offerDayCount),
  noticeMonthCount: createIntegerFieldSchema(spaceSettingsSchema.shape.noticeMonthCount),
});

function SettingsForm({ offerDayCount, noticeMonthCount, version }: SpaceSettings): ReactNode {
  const { t } = useTranslation();
  const closeAfterSave = useCloseAfterSave();
  const updateSettings = useEndpointMutation(updateSpaceSettingsEndpoint);
  const form = useZodForm(settingsSchema, {
    offerDayCount: String(offerDayCount),
    noticeMonthCount: String(noticeMonthCount),
  });
  const { control } = form;
  return (
    <FormScreen
      form={form}
      submitLabel={t('common.save')}
      onSubmit={(values) => closeAfterSave(updateSettings({ ...values, version }))}
    >
      <IntegerField
        control={control}
        name="offerDayCount"
        label={t('spaces.offerDayCount')}
        hint={t('spaces.offerDayCountHint')}
      />
      <IntegerField
        control={control}
        name="noticeMonthCount"
        label={t('spaces.noticeMonthCount')}
        hint={t('spaces.noticeMonthCountHint')}
      />
    </FormScreen>
  );
}

export function SpaceSettingsScreen(): ReactNode {
  const query = useEndpointQuery(getSpaceSettingsEndpoint, {});
  return (
    <VersionedFormLoader query={query}>
      {(settings) => <SettingsForm {...settings} />}
    </VersionedFormLoader>
  );
}

import type { EndpointInput } from '@brf/contract/protocol/endpoint';
import { changeMoveOutDateEndpoint, getMoveOutEndpoint } from '@brf/contract/workflows/move-out';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { ApartmentHeading } from '../../core/households/apartment-heading.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { Notice } from '../../ui/feedback/notice.tsx';
import { DateTimeField } from '../../ui/form/date-time-field.tsx';
import { FormLoader } from '../../ui/form/form-loader.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';
import { ScrollScreen } from '../../ui/screens/scroll-screen.tsx';

function TakeoverDateForm(input: EndpointInput<typeof changeMoveOutDateEndpoint>): ReactNode {
  const { t } = useTranslation();
  const today = useFormatters().getToday();
  const closeAfterSave = useCloseAfterSave();
  const changeDate = useEndpointMutation(changeMoveOutDateEndpoint);
  const form = useZodForm(changeMoveOutDateEndpoint.input, input);
  const moveOutDate = useWatch({ control: form.control, name: 'moveOutDate' });
  return (
    <FormScreen
      form={form}
      submitLabel={t('common.save')}
      onSubmit={(values) => closeAfterSave(changeDate(values))}
    >
      <ApartmentHeading apartmentId={input.apartmentId} />
      <DateTimeField
        control={form.control}
        name="moveOutDate"
        mode="date"
        label={t('moveOut.date')}
        hint={t('moveOut.changeDateHint')}
      />
      {moveOutDate <= today && <Notice tone="danger" message={t('moveOut.immediateWarning')} />}
    </FormScreen>
  );
}

export function TakeoverDateScreen(): ReactNode {
  const { t } = useTranslation();
  const { apartmentId } = useRouteParams<'TakeoverDate'>();
  const query = useEndpointQuery(getMoveOutEndpoint, { apartmentId });
  return (
    <FormLoader query={query}>
      {({ scheduledDate }) =>
        scheduledDate === null ? (
          <ScrollScreen>
            <Notice message={t('errors.MOVE_OUT_NOT_SCHEDULED')} />
          </ScrollScreen>
        ) : (
          <TakeoverDateForm apartmentId={apartmentId} moveOutDate={scheduledDate} />
        )
      }
    </FormLoader>
  );
}

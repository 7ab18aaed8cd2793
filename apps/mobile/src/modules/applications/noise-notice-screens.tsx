import {
  deleteNoiseNoticeEndpoint,
  listNoiseNoticesEndpoint,
  setNoiseNoticeEndpoint,
} from '@brf/contract/modules/applications';
import { addDays } from '@brf/contract/values/dates';
import { useNavigation } from '@react-navigation/native';
import Drill from 'lucide-react-native/icons/drill';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { useHasAccess } from '../../api/session-context.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { ConfirmationButton } from '../../ui/buttons/confirmation-button.tsx';
import { EmptyState } from '../../ui/feedback/empty-state.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { DateTimeField } from '../../ui/form/date-time-field.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useFollowingEndDate } from '../../ui/form/use-following-end-date.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { QueryScreen } from '../../ui/screens/scroll-screen.tsx';

export function NoiseNoticesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay } = useFormatters();
  const isOwner = useHasAccess('owner_household');
  const query = useEndpointQuery(listNoiseNoticesEndpoint, {});
  const deleteNotice = useEndpointMutation(deleteNoiseNoticeEndpoint);
  return (
    <QueryScreen
      query={query}
      renderFooter={() =>
        isOwner && (
          <Button
            label={t('applications.noise.announce')}
            onPress={() => navigation.navigate('NewNoiseNotice')}
          />
        )
      }
    >
      {(notices) => (
        <>
          {notices.length === 0 && (
            <EmptyState
              icon={Drill}
              title={t('applications.noise.empty')}
              message={t('applications.noise.hint')}
            />
          )}
          <ListGroup>
            {notices.map(({ id, apartmentNumber, firstDay, lastDay }) => (
              <ListRow
                key={id}
                icon={Drill}
                title={[...new Set([firstDay, lastDay])].map(formatDay).join(' – ')}
                subtitle={t('common.apartment', { apartmentNumber })}
              />
            ))}
          </ListGroup>
          {notices.some(({ isOwn }) => isOwn) && (
            <ConfirmationButton
              variant="danger"
              label={t('applications.noise.remove')}
              question={t('applications.noise.removeQuestion')}
              onConfirm={() => deleteNotice({})}
            />
          )}
        </>
      )}
    </QueryScreen>
  );
}

export function NewNoiseNoticeScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useFormatters().getToday();
  const closeAfterSave = useCloseAfterSave();
  const setNotice = useEndpointMutation(setNoiseNoticeEndpoint);
  const form = useZodForm(setNoiseNoticeEndpoint.input, {
    firstDay: addDays(today, 7),
    lastDay: addDays(today, 7),
  });
  const { control } = form;
  useFollowingEndDate(form, 'firstDay', 'lastDay');
  return (
    <FormScreen
      form={form}
      submitLabel={t('common.send')}
      onSubmit={(values) => closeAfterSave(setNotice(values))}
    >
      <Notice message={t('applications.noise.hint')} />
      <DateTimeField
        control={control}
        name="firstDay"
        mode="date"
        label={t('sublets.firstDay')}
        minDate={today}
      />
      <DateTimeField
        control={control}
        name="lastDay"
        mode="date"
        label={t('sublets.lastDay')}
        minDate={today}
      />
    </FormScreen>
  );
}

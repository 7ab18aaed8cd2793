import { getBookingOverviewEndpoint } from '@brf/contract/modules/bookings';
import {
  createWallScreenEndpoint,
  fitsWallScreen,
  listWallScreensEndpoint,
  wallScreenFieldsSchema,
} from '@brf/contract/modules/bookings/wall-screens';
import type { EndpointOutput } from '@brf/contract/protocol/endpoint';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../../api/mutations.ts';
import { useEndpointQuery } from '../../../api/queries.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { useScreenExit } from '../../../navigation/use-screen-exit.ts';
import { Button } from '../../../ui/buttons/button.tsx';
import { Section } from '../../../ui/content/section.tsx';
import { Caption, Text } from '../../../ui/content/text.tsx';
import { ErrorText } from '../../../ui/feedback/error-text.tsx';
import { Notice } from '../../../ui/feedback/notice.tsx';
import { QueryView } from '../../../ui/feedback/query-view.tsx';
import { FormScreen } from '../../../ui/form/form-screen.tsx';
import { TextField } from '../../../ui/form/text-field.tsx';
import { useZodForm } from '../../../ui/form/use-zod-form.ts';
import { CheckboxList } from '../../../ui/inputs/checkbox-list.tsx';
import { Card } from '../../../ui/layout.tsx';
import { ScrollScreen } from '../../../ui/screens/scroll-screen.tsx';

type Pairing = EndpointOutput<typeof createWallScreenEndpoint>;

function PairingInstructions({ pairing }: { pairing: Pairing }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { closeScreen } = useScreenExit();
  const { data: screens } = useEndpointQuery(listWallScreensEndpoint, {});
  const isPaired = screens?.find(({ id }) => id === pairing.screenId)?.isPaired;
  return (
    <ScrollScreen>
      {isPaired ? (
        <Notice tone="primary" message={t('bookings.wallScreens.paired')} />
      ) : (
        <Card>
          <Text>{t('bookings.wallScreens.openAddress')}</Text>
          <Text variant="heading" selectable>
            {pairing.url}
          </Text>
          <Text>{t('bookings.wallScreens.enterCode')}</Text>
          <Text variant="title" selectable>
            {pairing.code}
          </Text>
          <Caption>
            {t('bookings.wallScreens.codeExpiry', { time: formatTime(pairing.expiresAt) })}
          </Caption>
        </Card>
      )}
      <Button label={t('common.close')} variant="secondary" onPress={closeScreen} />
    </ScrollScreen>
  );
}

function WallScreenForm({ onCreated }: { onCreated: (pairing: Pairing) => void }): ReactNode {
  const { t } = useTranslation();
  const overviewQuery = useEndpointQuery(getBookingOverviewEndpoint, {});
  const createScreen = useEndpointMutation(createWallScreenEndpoint);
  const form = useZodForm(wallScreenFieldsSchema, { name: '', resourceIds: [] });
  const { field, fieldState } = useController({ control: form.control, name: 'resourceIds' });

  function toggleResource(resourceId: string): void {
    const otherIds = field.value.filter((id) => id !== resourceId);
    field.onChange(field.value.includes(resourceId) ? otherIds : [...otherIds, resourceId]);
  }

  return (
    <FormScreen
      form={form}
      submitLabel={t('bookings.wallScreens.getCode')}
      onSubmit={async (fields) => onCreated(await createScreen(fields))}
    >
      <TextField control={form.control} name="name" label={t('bookings.wallScreens.location')} />
      <Section title={t('bookings.wallScreens.resources')}>
        <Caption>{t('bookings.wallScreens.resourcesHint')}</Caption>
        <QueryView query={overviewQuery}>
          {({ resources }) => (
            <CheckboxList
              options={resources
                .filter(fitsWallScreen)
                .map(({ id, name }) => ({ value: id, label: name }))}
              values={field.value}
              onToggle={({ value }) => toggleResource(value)}
            />
          )}
        </QueryView>
        {fieldState.invalid && <ErrorText message={t('bookings.wallScreens.resourcesRequired')} />}
      </Section>
    </FormScreen>
  );
}

export function NewWallScreenScreen(): ReactNode {
  const [pairing, setPairing] = useState<Pairing>();
  return pairing ? (
    <PairingInstructions pairing={pairing} />
  ) : (
    <WallScreenForm onCreated={setPairing} />
  );
}

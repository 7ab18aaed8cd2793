import {
  deleteWallScreenEndpoint,
  listWallScreensEndpoint,
  sendStartCodesEndpoint,
} from '@brf/contract/modules/bookings/wall-screens';
import type { EndpointOutput } from '@brf/contract/protocol/endpoint';
import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import Mails from 'lucide-react-native/icons/mails';
import Tablet from 'lucide-react-native/icons/tablet';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../../api/mutations.ts';
import { useEndpointQuery } from '../../../api/queries.ts';
import { ApartmentSheet } from '../../../core/households/apartment-field.tsx';
import { ActionMenu } from '../../../ui/buttons/action-menu.tsx';
import { Button } from '../../../ui/buttons/button.tsx';
import { Section } from '../../../ui/content/section.tsx';
import { Caption, Text } from '../../../ui/content/text.tsx';
import { Notice } from '../../../ui/feedback/notice.tsx';
import { useFeedback } from '../../../ui/feedback/use-feedback.ts';
import { ListGroup, ListRow } from '../../../ui/lists/list-row.tsx';
import { QueryScreen } from '../../../ui/screens/scroll-screen.tsx';

function StartCodesSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmAction, showError } = useFeedback();
  const sendStartCodes = useEndpointMutation(sendStartCodesEndpoint);
  const [isChoosingApartment, setIsChoosingApartment] = useState(false);
  const [counts, setCounts] = useState<EndpointOutput<typeof sendStartCodesEndpoint>>();

  async function sendToAll(): Promise<void> {
    const title = t('bookings.wallScreens.sendToAllQuestion');
    if (await confirmAction({ title, confirmLabel: t('bookings.wallScreens.send') })) {
      setCounts(await sendStartCodes({}));
    }
  }

  const printAction = {
    label: t('bookings.wallScreens.printLetters'),
    onPress: () => navigation.navigate('PrintQueue'),
  };
  return (
    <Section title={t('bookings.wallScreens.startCodes')}>
      <Caption>{t('bookings.wallScreens.startCodesHint')}</Caption>
      <ListGroup>
        <ListRow icon={Mails} title={t('bookings.wallScreens.sendToAll')} onPress={sendToAll} />
        <ListRow
          icon={Mail}
          title={t('bookings.wallScreens.sendToOne')}
          onPress={() => setIsChoosingApartment(true)}
        />
      </ListGroup>
      {counts && (
        <Notice
          tone="primary"
          message={t('bookings.wallScreens.sentCounts', counts)}
          action={counts.letterCount > 0 ? printAction : undefined}
        />
      )}
      {isChoosingApartment && (
        <ApartmentSheet
          onChoose={({ id }) => void sendStartCodes({ apartmentId: id }).then(setCounts, showError)}
          onClose={() => setIsChoosingApartment(false)}
        />
      )}
    </Section>
  );
}

export function WallScreensScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useEndpointQuery(listWallScreensEndpoint, {});
  const deleteScreen = useEndpointMutation(deleteWallScreenEndpoint);
  return (
    <QueryScreen
      query={query}
      renderFooter={() => (
        <Button
          label={t('bookings.wallScreens.add')}
          onPress={() => navigation.navigate('NewWallScreen')}
        />
      )}
    >
      {(screens) => (
        <>
          <Text>{t('bookings.wallScreens.intro')}</Text>
          {screens.length > 0 && (
            <ListGroup>
              {screens.map(({ id, name, isPaired }) => (
                <ListRow
                  key={id}
                  icon={Tablet}
                  tone={isPaired ? 'primary' : 'warning'}
                  title={name}
                  subtitle={t(
                    isPaired ? 'bookings.wallScreens.paired' : 'bookings.wallScreens.unpaired',
                  )}
                  trailing={
                    <ActionMenu
                      title={t('bookings.wallScreens.options', { name })}
                      actions={[
                        {
                          label: t('bookings.wallScreens.revoke'),
                          icon: Trash,
                          confirmation: t('bookings.wallScreens.revokeQuestion'),
                          onPress: () => deleteScreen({ screenId: id }),
                        },
                      ]}
                    />
                  }
                />
              ))}
            </ListGroup>
          )}
          {screens.some(({ isPaired }) => isPaired) && <StartCodesSection />}
        </>
      )}
    </QueryScreen>
  );
}

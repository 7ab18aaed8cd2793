import { getVisibilityEndpoint, setVisibilityEndpoint } from '@brf/contract/modules/contacts';
import { formatPhone } from '@brf/contract/values/phone';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { useSession } from '../../api/session-context.ts';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { SwitchRow } from '../../ui/inputs/switch-row.tsx';
import { ListGroup } from '../../ui/lists/list-row.tsx';
import { QueryScreen } from '../../ui/screens/scroll-screen.tsx';

export function VisibilityScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useSession();
  const query = useEndpointQuery(getVisibilityEndpoint, {});
  const setVisibility = useEndpointMutation(setVisibilityEndpoint);
  const subtitles = {
    isListed: t('contacts.listedHint'),
    showsEmail: user.email,
    showsPhone: formatPhone(user.phone),
  };
  return (
    <QueryScreen query={query}>
      {(visibility) => (
        <>
          <ListGroup>
            {setVisibilityEndpoint.input.shape.setting.options.map((setting) => (
              <SwitchRow
                key={setting}
                title={t(`contacts.settings.${setting}`)}
                subtitle={subtitles[setting]}
                value={visibility[setting]}
                onChange={(isEnabled) => setVisibility({ setting, isEnabled })}
              />
            ))}
          </ListGroup>
          {!visibility.isListed && <Notice message={t('contacts.unlistedHint')} />}
          {user.phone === '' && (
            <TextButton
              label={t('contacts.addPhone')}
              onPress={() => navigation.navigate('Profile')}
            />
          )}
        </>
      )}
    </QueryScreen>
  );
}

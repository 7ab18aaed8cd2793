import { getVisibilityEndpoint, setVisibilityEndpoint } from '@brf/contract/contacts';
import { formatPhone } from '@brf/contract/phone';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { useSession } from '../../api/session-context.ts';
import { ListGroup } from '../../ui/list-row.tsx';
import { Notice } from '../../ui/notice.tsx';
import { QueryScreen } from '../../ui/scroll-screen.tsx';
import { SwitchRow } from '../../ui/switch-row.tsx';
import { TextButton } from '../../ui/text-button.tsx';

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

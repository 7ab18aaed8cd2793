import type { NewsSummary } from '@brf/contract/home';
import { useNavigation } from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/join-details.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Icon } from '../../ui/icon.tsx';
import { Card, Row } from '../../ui/layout.tsx';
import { ListGroup, ListRow } from '../../ui/list-row.tsx';
import { Caption, Text } from '../../ui/text.tsx';
import { useColours } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';

export function HomeNews({ news }: { news: NewsSummary[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colours = useColours();
  const { formatDay, getLocalDate } = useFormatters();
  const [latest, ...pinned] = news;
  if (latest === undefined) {
    return null;
  }
  return (
    <>
      <Touchable onPress={() => navigation.navigate('Post', { postId: latest.id })}>
        <Card gap="xs" style={{ backgroundColor: colours.primary }}>
          <Row gap="sm">
            <Icon icon={Megaphone} colour="onPrimary" size={16} />
            <Caption colour="onPrimary">
              {joinDetails(t('home.fromBoard'), formatDay(getLocalDate(latest.createdAt)))}
            </Caption>
          </Row>
          <Text variant="heading" colour="onPrimary">
            {latest.title}
          </Text>
          <Text colour="onPrimary" numberOfLines={2}>
            {latest.excerpt}
          </Text>
        </Card>
      </Touchable>
      {pinned.length > 0 && (
        <ListGroup>
          {pinned.map(({ id, title }) => (
            <ListRow
              key={id}
              icon={Pin}
              title={title ?? ''}
              onPress={() => navigation.navigate('Post', { postId: id })}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}

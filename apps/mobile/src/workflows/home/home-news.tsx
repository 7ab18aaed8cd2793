import type { NewsSummary } from '@brf/contract/workflows/home';
import { useNavigation } from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/join-details.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useNewsCaption } from '../../modules/forum/news/use-news-caption.ts';
import { Touchable } from '../../ui/buttons/touchable.tsx';
import { Icon } from '../../ui/content/icon.tsx';
import { Caption, Text } from '../../ui/content/text.tsx';
import { Card, Row } from '../../ui/layout.tsx';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { useColours } from '../../ui/theme.ts';

export function HomeNews({ news }: { news: NewsSummary[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colours = useColours();
  const { formatDay, getLocalDate } = useFormatters();
  const getCaption = useNewsCaption();
  // A cached response can hold an item whose period has ended since.
  const [latest, ...others] = news.filter(
    ({ endsAt }) => endsAt === null || new Date(endsAt) > new Date(),
  );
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
              {getCaption(latest) ||
                joinDetails(t('home.fromBoard'), formatDay(getLocalDate(latest.createdAt)))}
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
      {others.length > 0 && (
        <ListGroup>
          {others.map((item) => (
            <ListRow
              key={item.id}
              icon={item.isPinned ? Pin : Megaphone}
              title={item.title ?? ''}
              subtitle={getCaption(item)}
              onPress={() => navigation.navigate('Post', { postId: item.id })}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}

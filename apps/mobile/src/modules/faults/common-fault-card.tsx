import {
  isFaultOpen,
  setFaultFollowedEndpoint,
  type CommonFault,
} from '@brf/contract/modules/faults';
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { getLabelKey } from '../../i18n/label-key.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { IconTile } from '../../ui/content/icon.tsx';
import { Caption, Text } from '../../ui/content/text.tsx';
import { Card, Column, Row } from '../../ui/layout.tsx';
import { categoryIcons, FaultStatusBadge } from './fault-row.tsx';

export function CommonFaultCard({ fault }: { fault: CommonFault }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const setFollowed = useEndpointMutation(setFaultFollowedEndpoint);
  const { id: faultId, category, locationDetail, status, isOwn, isFollowed } = fault;
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={categoryIcons[category]} />
        <Column isFlexible>
          <Text variant="label">{t(getLabelKey(`faults.categories.${category}`))}</Text>
          <Caption>{locationDetail || t('faults.locations.common')}</Caption>
        </Column>
        <FaultStatusBadge status={status} />
      </Row>
      {isOwn && (
        <Button
          variant="secondary"
          label={t('faults.openOwnReport')}
          onPress={() => navigation.navigate('Fault', { faultId })}
        />
      )}
      {!isOwn && isFaultOpen(fault) && (
        <Button
          variant="secondary"
          icon={isFollowed ? BellOff : Bell}
          label={t(isFollowed ? 'faults.unfollow' : 'faults.follow')}
          onPress={() => setFollowed({ faultId, isFollowed: !isFollowed })}
          requiresConnection
        />
      )}
    </Card>
  );
}

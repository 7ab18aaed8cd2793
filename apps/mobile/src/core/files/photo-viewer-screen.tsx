import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { IconButton } from '../../ui/buttons/icon-button.tsx';
import { Text } from '../../ui/content/text.tsx';
import { Row } from '../../ui/layout.tsx';
import { Screen } from '../../ui/screens/screen.tsx';
import { spacing } from '../../ui/theme.ts';
import { ZoomableImage } from './zoomable-image.tsx';

export function PhotoViewerScreen(): ReactNode {
  const { t } = useTranslation();
  const { urls, initialIndex } = useRouteParams<'PhotoViewer'>();
  const [index, setIndex] = useState(initialIndex);
  const url = urls[index];
  const label = t('files.photo', { number: index + 1, total: urls.length });
  return (
    <Screen>
      {url !== undefined && <ZoomableImage key={url} uri={url} label={label} />}
      {urls.length > 1 && (
        <Row style={{ justifyContent: 'space-between', padding: spacing.lg }}>
          <IconButton
            icon={ChevronLeft}
            colour="primary"
            label={t('files.previousPhoto')}
            onPress={() => setIndex((index + urls.length - 1) % urls.length)}
          />
          <Text colour="textMuted">{label}</Text>
          <IconButton
            icon={ChevronRight}
            colour="primary"
            label={t('files.nextPhoto')}
            onPress={() => setIndex((index + 1) % urls.length)}
          />
        </Row>
      )}
    </Screen>
  );
}

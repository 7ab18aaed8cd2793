import type { FileVariant, Photo } from '@brf/contract/core/files';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../ui/buttons/touchable.tsx';
import { Row } from '../../ui/layout.tsx';
import { radii, useColours } from '../../ui/theme.ts';
import { AuthorisedImage } from './authorised-image.tsx';

const SINGLE_PHOTO_HEIGHT = 220;
const GRID_ROW_HEIGHT = 120;

interface PhotoGridProps {
  photos: Photo[];
  getUrl: (fileId: string, variant: FileVariant) => string;
}

/** Thumbnails that open full screen. */
export function PhotoGrid({ photos, getUrl }: PhotoGridProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colours = useColours();
  if (photos.length === 0) {
    return null;
  }
  return (
    <Row canWrap gap="xs" style={{ borderRadius: radii.control, overflow: 'hidden' }}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={t('files.photo', { number: index + 1, total: photos.length })}
          onPress={() =>
            navigation.navigate('PhotoViewer', {
              urls: photos.map(({ id }) => getUrl(id, 'full')),
              initialIndex: index,
            })
          }
          style={{
            flexBasis: '40%',
            flexGrow: 1,
            height: photos.length === 1 ? SINGLE_PHOTO_HEIGHT : GRID_ROW_HEIGHT,
            backgroundColor: colours.surfaceMuted,
          }}
        >
          <AuthorisedImage uri={getUrl(photo.id, 'thumbnail')} style={StyleSheet.absoluteFill} />
        </Touchable>
      ))}
    </Row>
  );
}

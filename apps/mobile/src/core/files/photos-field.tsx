import { MAX_PHOTO_COUNT } from '@brf/contract/core/files';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import { type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/buttons/button.tsx';
import { Touchable } from '../../ui/buttons/touchable.tsx';
import { Icon } from '../../ui/content/icon.tsx';
import { FieldFrame, type FieldProps } from '../../ui/form/field.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { radii, spacing, useColours } from '../../ui/theme.ts';
import { AuthorisedImage } from './authorised-image.tsx';
import { PhotoPermissionNotice } from './photo-permission-notice.tsx';
import type { DraftFile } from './use-file-uploader.ts';
import { usePhotoPicker } from './use-photo-picker.ts';

function RemovablePhoto({
  uri,
  label,
  onRemove,
}: {
  uri: string;
  label: string;
  onRemove: () => void;
}): ReactNode {
  const colours = useColours();
  return (
    <Touchable aria-label={label} onPress={onRemove}>
      <AuthorisedImage
        uri={uri}
        style={[styles.thumbnail, { backgroundColor: colours.surfaceMuted }]}
      />
      <View style={[styles.removeIcon, { backgroundColor: colours.surface }]}>
        <Icon icon={X} colour="text" size={16} />
      </View>
    </Touchable>
  );
}

export function PhotosField<Input extends FieldValues, Output>({
  control,
  name,
}: Pick<FieldProps<Input, Output, DraftFile[]>, 'control' | 'name'>): ReactNode {
  const { t } = useTranslation();

  const { field } = useController({ control, name });

  const photos: DraftFile[] = field.value;

  const { pickPhotos, isPermissionDenied } = usePhotoPicker(
    MAX_PHOTO_COUNT - photos.length,
    (newPhotos) => field.onChange([...photos, ...newPhotos]),
  );

  return (
    <FieldFrame name={name} label={t('files.photos')}>
      <Column gap="sm">
        {photos.length > 0 && (
          <Row canWrap gap="sm">
            {photos.map((photo, index) => (
              <RemovablePhoto
                key={photo.uri}
                uri={photo.uri}
                label={t('files.removePhoto', { number: index + 1 })}
                onRemove={() => field.onChange(photos.filter(({ uri }) => uri !== photo.uri))}
              />
            ))}
          </Row>
        )}
        {photos.length < MAX_PHOTO_COUNT && (
          <Row canWrap gap="sm">
            <Button
              canGrow
              variant="secondary"
              icon={Images}
              label={t('files.choosePhotos')}
              onPress={() => pickPhotos('library')}
            />
            <Button
              canGrow
              variant="secondary"
              icon={Camera}
              label={t('files.takePhoto')}
              onPress={() => pickPhotos('camera')}
            />
          </Row>
        )}
        {isPermissionDenied && <PhotoPermissionNotice />}
      </Column>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 80, height: 80, borderRadius: radii.control },
  removeIcon: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
  },
});

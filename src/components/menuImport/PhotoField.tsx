import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../context/DeviceContext';
import type { PhotoOptions } from '../../device/types';
import { getErrorMessage } from '../../services/api';
import { MIN_TOUCH_SIZE, spacing } from '../../themes';
import { AppText, Banner, Button, FieldError, Icon, InfoLine, Panel, Shape, Touchable } from '../ui';
import type { SourceValues } from './sourceValues';

const MAX_PHOTO_COUNT = 10;
/** The size at which the server reads a photo. */
const PHOTO_DIMENSION = 2400;

export function PhotoField({ control }: { control: Control<SourceValues> }) {
  const { t } = useTranslation(['menuImport', 'common']);
  const { files, openSettings } = useDevice();
  const { field, fieldState } = useController({
    control,
    name: 'photos',
    rules: { validate: (value) => value.length > 0 || t('photos.required') },
  });
  const photos = field.value;
  const picker = useMutation({
    mutationFn: (source: PhotoOptions['source']) =>
      files.pickPhotos({ source, maxCount: MAX_PHOTO_COUNT - photos.length, maxDimension: PHOTO_DIMENSION }),
    onSuccess: (newPhotos) => field.onChange([...photos, ...newPhotos].slice(0, MAX_PHOTO_COUNT)),
  });
  const cannotAdd = photos.length >= MAX_PHOTO_COUNT || picker.isPending;
  const isCameraDenied =
    picker.error !== null && 'code' in picker.error && picker.error.code === 'camera_denied';

  return (
    <>
      <Panel accent="secondary" style={styles.panel}>
        <AppText variant="heading">
          {photos.length === 0
            ? t('photos.title')
            : t('photos.count', { photoCount: photos.length, limit: MAX_PHOTO_COUNT })}
        </AppText>
        {photos.length === 0 ? (
          <View style={styles.tips}>
            <InfoLine icon="crop-free" text={t('photos.tipFrame')} />
            <InfoLine icon="white-balance-sunny" text={t('photos.tipLight')} />
            <InfoLine icon="image-multiple" text={t('photos.tipPages', { limit: MAX_PHOTO_COUNT })} />
          </View>
        ) : (
          <View style={styles.thumbnails}>
            {photos.map((photo, index) => (
              <View key={`${index}:${photo.uri}`} style={styles.photo}>
                <Image
                  source={photo.uri}
                  accessibilityLabel={t('photos.name', { number: index + 1 })}
                  contentFit="contain"
                  style={styles.thumbnail}
                />
                <Touchable
                  aria-label={t('photos.remove', { number: index + 1 })}
                  onPress={() => field.onChange(photos.filter((other) => other !== photo))}
                  style={styles.removeButton}
                >
                  <Shape fill="error" edgeSize={5} style={styles.removeBadge}>
                    <Icon name="close" size={18} color="textOnAccent" />
                  </Shape>
                </Touchable>
              </View>
            ))}
          </View>
        )}
        <Button
          variant="secondary"
          size="small"
          icon="camera"
          label={t('photos.take')}
          disabled={cannotAdd}
          onPress={() => picker.mutate('camera')}
        />
        <Button
          variant="secondary"
          size="small"
          icon="image"
          label={t('photos.choose')}
          disabled={cannotAdd}
          onPress={() => picker.mutate('library')}
        />
        {fieldState.error?.message && <FieldError message={fieldState.error.message} />}
      </Panel>
      {picker.error && (
        <Banner
          message={getErrorMessage(picker.error)}
          action={isCameraDenied ? { label: t('common:openSettings'), onPress: openSettings } : undefined}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  tips: { gap: spacing.sm },
  thumbnails: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  photo: { paddingTop: spacing.sm, paddingEnd: spacing.sm },
  thumbnail: { width: 88, height: 116 },
  removeButton: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
  },
  removeBadge: { width: 30, height: 26, alignItems: 'center', justifyContent: 'center' },
});

import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PickedFile } from '../../device/types';
import { Dialog } from '../ui';

/** The photos that were read, for comparison with the review table. */
export function PhotoDialog({ photos, onClose }: { photos: PickedFile[]; onClose: () => void }) {
  const { t } = useTranslation('menuImport');
  return (
    <Dialog visible title={t('review.showPhotos')} onClose={onClose}>
      {photos.map((photo, index) => (
        <Image
          key={`${index}:${photo.uri}`}
          source={photo.uri}
          contentFit="contain"
          accessibilityLabel={t('photos.name', { number: index + 1 })}
          style={styles.photo}
        />
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({ photo: { width: '100%', aspectRatio: 0.75 } });

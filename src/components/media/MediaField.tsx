import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../context/DeviceContext';
import type { PhotoOptions, PickedFile } from '../../device/types';
import { getErrorMessage } from '../../services/api';
import { isFileRefusal, MAX_MEDIA_MEGABYTES, useMediaUpload, type MediaKind } from '../../services/media';
import { spacing } from '../../themes';
import { formatPercent } from '../../utils/numbers';
import { AppText, Banner, Button, Field, IconButton, ProgressBar } from '../ui';
import { MediaPreview } from './MediaPreview';

interface MediaFieldProps {
  label: string;
  /** The media path of the uploaded file. */
  value: string | null;
  onChange: (url: string | null) => void;
  kind?: MediaKind;
  /** Shows a small square preview, for a logo, an item photo or a puzzle. */
  isSquare?: boolean;
  hint?: string;
  error?: string;
  /** Called with the length of the video once its preview has loaded. */
  onDurationLoad?: (durationSec: number) => void;
}

export function MediaField({
  label,
  value,
  onChange,
  kind = 'image',
  isSquare = false,
  hint,
  error,
  onDurationLoad,
}: MediaFieldProps) {
  const { t } = useTranslation(['builder', 'common']);
  const { files, openSettings } = useDevice();
  const { mutation: upload, progress, cancelUpload } = useMediaUpload(kind);
  const uploadFile = (file: PickedFile) => upload.mutate(file, { onSuccess: (url) => onChange(url) });

  const picker = useMutation({
    mutationFn: async (source: PhotoOptions['source']) =>
      kind === 'video' ? files.pickVideo() : (await files.pickPhotos({ source }))[0],
    onSuccess: (file) => {
      if (file) uploadFile(file);
    },
  });

  const isCameraDenied = picker.error && 'code' in picker.error && picker.error.code === 'camera_denied';
  const progressText = t('media.uploading', { percent: formatPercent(Math.round(progress * 100)) });
  const limitText = t(`media.limit.${kind}`, { limit: MAX_MEDIA_MEGABYTES[kind] });

  return (
    <Field label={label} hint={hint ?? limitText} error={error}>
      <View role="group" aria-label={label} style={value && !isSquare ? styles.column : styles.row}>
        <MediaPreview kind={kind} url={value} isSquare={isSquare} onDurationLoad={onDurationLoad} />
        {upload.isPending ? (
          <View style={styles.controls}>
            <View style={styles.progress}>
              <AppText variant="label">{progressText}</AppText>
              <ProgressBar value={progress} label={progressText} />
            </View>
            <IconButton icon="close" label={t('common:cancel')} onPress={cancelUpload} />
          </View>
        ) : (
          <View style={styles.controls}>
            <Button
              variant="secondary"
              size="small"
              label={value ? t('media.replace') : t(`media.add.${kind}`)}
              isLoading={picker.isPending}
              onPress={() => picker.mutate('library')}
              style={styles.pickButton}
            />
            {kind === 'image' && !value && (
              <IconButton
                icon="camera"
                label={t('media.takePhoto')}
                disabled={picker.isPending}
                onPress={() => picker.mutate('camera')}
              />
            )}
            {value !== null && (
              <IconButton icon="delete-outline" label={t('common:remove')} onPress={() => onChange(null)} />
            )}
          </View>
        )}
      </View>
      {picker.isError && (
        <Banner
          message={getErrorMessage(picker.error)}
          action={isCameraDenied ? { label: t('common:openSettings'), onPress: openSettings } : undefined}
        />
      )}
      {upload.isError && (
        <Banner
          color="error"
          message={getErrorMessage(upload.error)}
          action={
            isFileRefusal(upload.error)
              ? undefined
              : { label: t('common:retry'), onPress: () => uploadFile(upload.variables) }
          }
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  controls: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  progress: { flex: 1, gap: spacing.xs, marginEnd: spacing.sm },
  pickButton: { flexGrow: 1, flexShrink: 1 },
});

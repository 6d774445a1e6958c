import { useMutation } from '@tanstack/react-query';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../context/DeviceContext';
import type { PickedFile } from '../../device/types';
import { getErrorMessage } from '../../services/api';
import { spacing } from '../../themes';
import { AppText, Button, FieldError, InfoLine, Panel } from '../ui';
import type { SourceValues } from './sourceValues';

const MAX_PDF_MEGABYTES = 20;

export function PdfField({ control }: { control: Control<SourceValues> }) {
  const { t } = useTranslation('menuImport');
  const { files } = useDevice();

  function validatePdf(pdf: PickedFile | null) {
    if (!pdf) return t('pdf.required');
    return (
      pdf.sizeBytes <= MAX_PDF_MEGABYTES * 1024 * 1024 || t('pdf.tooLarge', { limit: MAX_PDF_MEGABYTES })
    );
  }

  const { field, fieldState } = useController({ control, name: 'pdf', rules: { validate: validatePdf } });
  const picker = useMutation({
    mutationFn: files.pickPdf,
    onSuccess: (pdf) => field.onChange(pdf ?? field.value),
  });
  const errorMessage = picker.error ? getErrorMessage(picker.error) : fieldState.error?.message;

  return (
    <Panel accent="secondary" style={styles.panel}>
      <AppText variant="heading">{t('pdf.title')}</AppText>
      {field.value ? (
        <InfoLine icon="file-check" color="success" text={field.value.name} />
      ) : (
        <InfoLine icon="file-document" text={t('pdf.hint', { limit: MAX_PDF_MEGABYTES })} />
      )}
      <Button
        variant="secondary"
        size="small"
        icon="folder-open"
        label={t(field.value ? 'pdf.replace' : 'pdf.choose')}
        onPress={() => picker.mutate()}
      />
      {errorMessage && <FieldError message={errorMessage} />}
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { gap: spacing.md } });

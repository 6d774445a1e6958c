import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { Permission } from '../../hooks/usePermission';
import { spacing } from '../../themes';
import { AppText, Button, CodeInput, InfoLine } from '../ui';

const CODE_LENGTH = 6;

interface TypedEntryProps {
  code: string;
  cameraPermission: Permission;
  onChangeCode: (code: string) => void;
  onSubmit: (code: string) => void;
  onUseCamera: () => void;
}

/** The sixth digit submits. The button repeats the lookup of digits that are still in the field. */
export function TypedEntry({ code, cameraPermission, onChangeCode, onSubmit, onUseCamera }: TypedEntryProps) {
  const { t } = useTranslation(['counter', 'common']);
  const { status, request } = cameraPermission;
  const hasCamera = status === 'granted';
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.entry}
      contentContainerStyle={styles.content}
    >
      {hasCamera && (
        <AppText role="heading" variant="title" size={26}>
          {t('typeTitle')}
        </AppText>
      )}
      <CodeInput
        label={t('codeLabel')}
        value={code}
        onChangeText={onChangeCode}
        onComplete={onSubmit}
        isOneTimeCode={false}
        autoFocus={hasCamera}
      />
      {code.length === CODE_LENGTH && (
        <Button size="small" label={t('checkCode')} onPress={() => onSubmit(code)} />
      )}
      {hasCamera ? (
        <Button
          variant="ghost"
          size="small"
          icon="qrcode-scan"
          label={t('scanInstead')}
          onPress={onUseCamera}
        />
      ) : (
        <>
          <InfoLine icon="camera-off-outline" text={t('cameraOff')} />
          <Button
            variant="secondary"
            size="small"
            icon="camera"
            label={status === 'blocked' ? t('common:openSettings') : t('allowCamera')}
            onPress={() => void request()}
          />
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  entry: { flex: 1, minHeight: 110 },
  content: { gap: spacing.lg, paddingVertical: spacing.sm },
});

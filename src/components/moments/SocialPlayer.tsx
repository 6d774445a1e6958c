import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Linking, ScrollView, StyleSheet, View } from 'react-native';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { getErrorMessage, getFieldErrorMessage, isApiError } from '../../services/api';
import { MAX_CODE_ATTEMPT_COUNT } from '../../services/plays';
import { formatStyles, spacing } from '../../themes';
import { normalizeInput } from '../../utils/text';
import { AppText, Button, FormTextField, Icon, Panel, Shape } from '../ui';
import type { PlayerProps } from './types';

const MAX_CODE_LENGTH = 200;

export function SocialPlayer({ challenge: { hint, linkUrl }, round, controls }: PlayerProps<'social'>) {
  const { t } = useTranslation('moments');
  const { color, shade } = formatStyles.social;
  const keySize = useIsCompactHeight() ? 40 : 88;
  const { control, handleSubmit, setError } = useForm({ defaultValues: { code: '' } });
  const [attemptCount, setAttemptCount] = useState(round.remainingAttemptCount);
  const refusal = isApiError(controls.error, 'wrong_code') ? controls.error : null;
  const reportedAttemptCount = refusal?.problem.remainingAttemptCount;
  if (typeof reportedAttemptCount === 'number' && reportedAttemptCount !== attemptCount)
    setAttemptCount(reportedAttemptCount);

  useEffect(() => {
    if (!refusal) return;
    setError('code', { message: getErrorMessage(refusal) });
    void notificationAsync(NotificationFeedbackType.Error);
  }, [refusal, setError]);

  const submitCode = handleSubmit(({ code }) => controls.finishRound({ code }));

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {(hint !== '' || linkUrl !== null) && (
          <Panel accent={color} style={styles.hint}>
            <AppText variant="label" color={color}>
              {t('social.hint')}
            </AppText>
            {hint !== '' && (
              <AppText variant="bodyBold" size={17}>
                {hint}
              </AppText>
            )}
            {linkUrl !== null && (
              <Button
                variant="secondary"
                size="small"
                icon="open-in-new"
                label={t('social.openLink', { host: new URL(linkUrl).hostname })}
                onPress={() => void Linking.openURL(linkUrl)}
              />
            )}
          </Panel>
        )}
        <View style={styles.attempts}>
          <View style={styles.keys}>
            {Array.from({ length: MAX_CODE_ATTEMPT_COUNT }, (_, index) => (
              <Shape
                key={index}
                fill={index < attemptCount ? color : 'surface'}
                edgeSize={keySize / 5}
                shadow={index < attemptCount ? shade : undefined}
                style={[styles.key, { width: keySize * 1.2, height: keySize }]}
              >
                <Icon
                  name={index < attemptCount ? 'key-variant' : 'close'}
                  size={keySize * 0.55}
                  color={index < attemptCount ? 'textOnAccent' : 'outline'}
                />
              </Shape>
            ))}
          </View>
          <AppText aria-live="polite" variant="label" size={15} color={color}>
            {t('social.attemptsLeft', { count: attemptCount })}
          </AppText>
        </View>
      </ScrollView>
      <FormTextField
        control={control}
        name="code"
        rules={{ validate: (code) => normalizeInput(code) !== '' || getFieldErrorMessage('required') }}
        label={t('social.code')}
        icon="lock"
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        maxLength={MAX_CODE_LENGTH}
        enterKeyHint="go"
        submitBehavior="submit"
        onSubmitEditing={() => void submitCode()}
      />
      <Button
        icon="lock-open-variant"
        label={t('social.submit')}
        isLoading={controls.isSubmitting}
        onPress={() => void submitCode()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
  hint: { gap: spacing.sm },
  attempts: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  keys: { flexDirection: 'row', marginBottom: spacing.xs },
  key: { alignItems: 'center', justifyContent: 'center' },
});

import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Linking, ScrollView, StyleSheet } from 'react-native';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { getErrorMessage, getFieldErrorMessage, isApiError } from '../../services/api';
import { estimateTextWidth, spacing } from '../../themes';
import { normalizeInput } from '../../utils/text';
import { AppText, Button, FormTextField } from '../ui';
import { AttemptKeys } from './parts/AttemptKeys';
import { PromptCard } from './parts/PromptCard';
import type { PlayerProps } from './types';

const MAX_CODE_LENGTH = 200;

export function SocialPlayer({ challenge: { hint, linkUrl }, round, controls }: PlayerProps<'social'>) {
  const { t } = useTranslation('moments');
  const { control, handleSubmit, setError } = useForm({ defaultValues: { code: '' } });
  const [attemptCount, setAttemptCount] = useState(round.remainingAttemptCount);
  const isKeyboardVisible = useIsKeyboardVisible();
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
  // The banner would push the hint out of the space that the keyboard leaves.
  const bannerContent = isKeyboardVisible ? undefined : (
    <AppText
      variant="title"
      size={Math.min(64, 140 / estimateTextWidth(t('social.hint')))}
      color="textOnAccent"
      allowFontScaling={false}
    >
      {t('social.hint')}
    </AppText>
  );

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <PromptCard format="social" text={hint || t('social.noHint')} bannerContent={bannerContent}>
          {linkUrl !== null && (
            <Button
              variant="secondary"
              size="small"
              icon="open-in-new"
              label={t('social.openLink', { host: new URL(linkUrl).hostname })}
              onPress={() => void Linking.openURL(linkUrl)}
            />
          )}
        </PromptCard>
        <AttemptKeys remainingCount={attemptCount} />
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
  content: { flexGrow: 1, gap: spacing.sm },
});

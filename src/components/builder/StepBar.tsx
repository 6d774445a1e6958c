import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBuilderForm } from '../../hooks/builder/useBuilderForm';
import { useIsNarrowWidth } from '../../hooks/useIsNarrowWidth';
import { MIN_TOUCH_SIZE } from '../../themes';
import { BUILDER_STEPS, getFieldStep, type BuilderStep } from '../../utils/campaigns/fieldProblems';
import { AppText, Icon, ProgressBar, Touchable, useAnnouncement } from '../ui';

interface StepBarProps {
  step: BuilderStep;
  disabled: boolean;
  onSelect: (step: BuilderStep) => void;
}

/** The four steps. Each opens its step, and is marked while one of its fields has an error. */
export function StepBar({ step: currentStep, disabled, onSelect }: StepBarProps) {
  const { t } = useTranslation('builder');
  const { errors } = useFormState({ control: useBuilderForm().control });
  const isNarrow = useIsNarrowWidth();
  const invalidSteps = Object.keys(errors).map(getFieldStep);
  const getLabel = (step: BuilderStep) =>
    t('stepLabel', { number: BUILDER_STEPS.indexOf(step) + 1, name: t(`steps.${step}`) });
  useAnnouncement(getLabel(currentStep));
  return (
    <View role="tablist" style={styles.bar}>
      {BUILDER_STEPS.map((step, index) => {
        const isInvalid = invalidSteps.includes(step);
        const validColor = step === currentStep ? 'text' : 'textMuted';
        const isFilled = isInvalid || index <= BUILDER_STEPS.indexOf(currentStep);
        return (
          <Touchable
            key={step}
            role="tab"
            aria-selected={step === currentStep}
            aria-label={isInvalid ? t('stepNeedsAttention', { step: getLabel(step) }) : getLabel(step)}
            disabled={disabled}
            onPress={() => onSelect(step)}
            style={styles.step}
          >
            <ProgressBar value={isFilled ? 1 : 0} color={isInvalid ? 'error' : 'primary'} />
            <View style={styles.caption}>
              {isInvalid && <Icon name="alert-circle" size={isNarrow ? 12 : 15} color="error" />}
              <AppText
                variant="label"
                color={isInvalid ? 'error' : validColor}
                size={isNarrow ? 12 : 13}
                numberOfLines={1}
              >
                {t(`steps.${step}`)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2 },
  step: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', gap: 5 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});

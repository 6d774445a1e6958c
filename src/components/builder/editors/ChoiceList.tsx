import { useController, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBuilderForm } from '../../../hooks/builder/useBuilderForm';
import { MIN_TOUCH_SIZE } from '../../../themes';
import { MIN_CHOICE_COUNT } from '../../../utils/campaigns/formValues';
import { Button, Field, FormTextField, Icon, IconButton, Touchable } from '../../ui';
import type { QuestionPath } from './QuestionList';

const MAX_CHOICE_COUNT = 5;

export function ChoiceList({
  path,
  hasCorrectChoice = false,
}: {
  path: QuestionPath;
  hasCorrectChoice?: boolean;
}) {
  const { t } = useTranslation('builder');
  const { control } = useBuilderForm();
  const { fields, append, remove } = useFieldArray({ control, name: `${path}.choices` });
  const { field: correctChoice, fieldState } = useController({ control, name: `${path}.correctIndex` });
  const correctIndex = correctChoice.value;

  function removeChoice(index: number): void {
    remove(index);
    if (correctIndex === null || correctIndex < index) return;
    correctChoice.onChange(correctIndex === index ? null : correctIndex - 1);
  }

  return (
    <>
      <Field
        label={t(hasCorrectChoice ? 'choices.labelWithCorrect' : 'choices.label')}
        error={fieldState.error?.message}
      >
        {fields.map(({ id }, index) => {
          const number = index + 1;
          const isCorrect = index === correctIndex;
          return (
            <View key={id} style={styles.choice}>
              {hasCorrectChoice && (
                <Touchable
                  role="radio"
                  aria-checked={isCorrect}
                  aria-label={t('choices.markCorrect', { number })}
                  onPress={() => correctChoice.onChange(index)}
                  style={styles.radio}
                >
                  <Icon
                    name={isCorrect ? 'check-circle' : 'checkbox-blank-circle-outline'}
                    size={28}
                    color={isCorrect ? 'success' : 'textMuted'}
                  />
                </Touchable>
              )}
              <FormTextField
                control={control}
                name={`${path}.choices.${index}.text`}
                label={t('choices.choice', { number })}
                placeholder={t('choices.choice', { number })}
                isLabelHidden
                maxLength={80}
                style={styles.input}
                trailing={
                  fields.length > MIN_CHOICE_COUNT && (
                    <IconButton
                      variant="ghost"
                      icon="close"
                      label={t('choices.remove', { number })}
                      onPress={() => removeChoice(index)}
                    />
                  )
                }
              />
            </View>
          );
        })}
      </Field>
      {fields.length < MAX_CHOICE_COUNT && (
        <Button
          variant="ghost"
          size="small"
          icon="plus"
          label={t('choices.add')}
          onPress={() => append({ text: '' })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choice: { flexDirection: 'row', alignItems: 'flex-start' },
  radio: { width: MIN_TOUCH_SIZE, height: 50, alignItems: 'flex-start', justifyContent: 'center' },
  input: { flex: 1 },
});

import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBuilderForm } from '../../../hooks/builder/useBuilderForm';
import { spacing } from '../../../themes';
import type { QuestionListName, QuestionValues } from '../../../utils/campaigns/formValues';
import { Button, FormTextField, IconButton, Panel } from '../../ui';

export type QuestionPath = `${QuestionListName}.${number}`;

interface QuestionListProps {
  name: QuestionListName;
  maxCount?: number;
  createQuestion: () => QuestionValues;
  /** Renders the format's own fields below a question's text. */
  renderFields: (path: QuestionPath) => ReactNode;
}

export function QuestionList({ name, maxCount = 10, createQuestion, renderFields }: QuestionListProps) {
  const { t } = useTranslation('builder');
  const { control } = useBuilderForm();
  const { fields, append, remove } = useFieldArray({ control, name });
  return (
    <>
      {fields.map(({ id }, index) => {
        const number = index + 1;
        return (
          <View key={id} role="group" aria-label={t('questions.label', { number })}>
            <Panel style={styles.question}>
              <FormTextField
                control={control}
                name={`${name}.${index}.text`}
                label={t('questions.label', { number })}
                multiline
                submitBehavior="blurAndSubmit"
                maxLength={160}
                trailing={
                  fields.length > 1 && (
                    <IconButton
                      variant="ghost"
                      icon="delete-outline"
                      label={t('questions.remove', { number })}
                      onPress={() => remove(index)}
                    />
                  )
                }
              />
              {renderFields(`${name}.${index}`)}
            </Panel>
          </View>
        );
      })}
      {fields.length < maxCount && (
        <Button
          variant="secondary"
          size="small"
          icon="plus"
          label={t('questions.add')}
          onPress={() => append(createQuestion())}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ question: { gap: spacing.sm } });

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatStyles, spacing, type FormatName } from '../../../themes';
import { Button, IconButton } from '../../ui';
import type { PlayerProps } from '../types';
import { ProgressCaption } from './ProgressCaption';
import { QuestionCard, type Question } from './QuestionCard';

type QuestionStepsProps = Pick<PlayerProps, 'round' | 'controls'> & {
  questions: Question[];
  format: FormatName;
};

/** One question at a time; an answer can be changed until the last one is sent. */
export function QuestionSteps({ questions, format, round, controls }: QuestionStepsProps) {
  const { t } = useTranslation('moments');
  const [choiceIndexes, setChoiceIndexes] = useState(round.savedAnswers.choiceIndexes ?? []);
  const [questionIndex, setQuestionIndex] = useState(Math.min(choiceIndexes.length, questions.length - 1));
  const question = questions[questionIndex];
  const choiceIndex = choiceIndexes[questionIndex] ?? undefined;
  const isLastQuestion = questionIndex === questions.length - 1;

  function chooseAnswer(chosenIndex: number) {
    const nextIndexes = [...choiceIndexes];
    nextIndexes[questionIndex] = chosenIndex;
    setChoiceIndexes(nextIndexes);
    controls.saveAnswers({ choiceIndexes: nextIndexes });
  }

  return (
    <>
      <ProgressCaption
        text={t('question.progress', { number: questionIndex + 1, total: questions.length })}
        doneCount={choiceIndexes.length}
        totalCount={questions.length}
        color={formatStyles[format].color}
      />
      {question && (
        <QuestionCard
          key={questionIndex}
          questionNumber={questionIndex + 1}
          question={question}
          format={format}
          choiceIndex={choiceIndex}
          onChoose={chooseAnswer}
        />
      )}
      <View style={styles.actions}>
        {questionIndex > 0 && (
          <IconButton
            icon="arrow-left"
            label={t('question.previous')}
            onPress={() => setQuestionIndex(questionIndex - 1)}
          />
        )}
        <Button
          label={t(isLastQuestion ? 'question.finish' : 'question.next')}
          disabled={choiceIndex === undefined}
          isLoading={controls.isSubmitting}
          onPress={() =>
            isLastQuestion ? controls.finishRound({ choiceIndexes }) : setQuestionIndex(questionIndex + 1)
          }
          style={styles.fill}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../../themes';
import { AppText, Button, EnterView, IconButton, Panel, useAnnouncement } from '../../ui';
import type { PlayerProps } from '../types';
import { AnswerOptions } from './AnswerOptions';
import { ProgressCaption } from './ProgressCaption';
import { RatingInput } from './RatingInput';

interface Question {
  text: string;
  choices: string[];
  kind?: 'choice' | 'rating';
}

interface QuestionCardProps {
  question: Question;
  color: string;
  choiceIndex: number | undefined;
  onChoose: (choiceIndex: number) => void;
}

export function QuestionCard({ question, color, choiceIndex, onChoose }: QuestionCardProps) {
  useAnnouncement(question.text);
  return (
    <ScrollView style={styles.scroller} contentContainerStyle={styles.card}>
      <EnterView>
        <Panel accent={color}>
          <AppText role="heading" variant="bodyBold" size={19}>
            {question.text}
          </AppText>
        </Panel>
      </EnterView>
      {question.kind === 'rating' ? (
        <RatingInput label={question.text} color={color} selectedIndex={choiceIndex} onSelect={onChoose} />
      ) : (
        <AnswerOptions
          label={question.text}
          options={question.choices}
          color={color}
          selectedIndex={choiceIndex}
          onSelect={onChoose}
        />
      )}
    </ScrollView>
  );
}

type QuestionStepsProps = Pick<PlayerProps, 'round' | 'controls'> & { questions: Question[]; color: string };

/** One question at a time; an answer can be changed until the last one is sent. */
export function QuestionSteps({ questions, color, round, controls }: QuestionStepsProps) {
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
        color={color}
      />
      <View style={styles.fill}>
        {question && (
          <QuestionCard
            key={questionIndex}
            question={question}
            color={color}
            choiceIndex={choiceIndex}
            onChoose={chooseAnswer}
          />
        )}
      </View>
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
  scroller: { flexGrow: 0 },
  card: { gap: spacing.md },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});

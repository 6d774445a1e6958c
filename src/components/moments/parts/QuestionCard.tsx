import { ScrollView, StyleSheet } from 'react-native';
import { formatStyles, spacing, type FormatName } from '../../../themes';
import { Numeral, useAnnouncement } from '../../ui';
import { AnswerOptions } from './AnswerOptions';
import { PromptCard } from './PromptCard';
import { RatingInput } from './RatingInput';

export interface Question {
  text: string;
  choices: string[];
  kind?: 'choice' | 'rating';
}

interface QuestionCardProps {
  question: Question;
  format: FormatName;
  choiceIndex?: number;
  onChoose: (choiceIndex: number) => void;
  /** With a number the card fills the free space; without one it takes only its own height. */
  questionNumber?: number;
}

export function QuestionCard({ question, format, choiceIndex, onChoose, questionNumber }: QuestionCardProps) {
  const { color } = formatStyles[format];
  const answerProps = { label: question.text, color, selectedIndex: choiceIndex, onSelect: onChoose };
  const numeral =
    questionNumber === undefined ? undefined : (
      <Numeral value={questionNumber} size={96} color="textOnAccent" />
    );
  useAnnouncement(question.text);
  return (
    <ScrollView style={numeral ? styles.fill : styles.shrink} contentContainerStyle={styles.card}>
      <PromptCard format={format} text={question.text} bannerContent={numeral} />
      {question.kind === 'rating' ? (
        <RatingInput {...answerProps} />
      ) : (
        <AnswerOptions {...answerProps} options={question.choices} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexGrow: 0, flexShrink: 1 },
  card: { flexGrow: 1, gap: spacing.sm },
});

import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsCompactHeight } from '../../../hooks/useIsCompactHeight';
import { formatStyles, spacing, type FormatName } from '../../../themes';
import { AppText, EnterView, Icon, Panel, useAnnouncement } from '../../ui';
import { AnswerOptions } from './AnswerOptions';
import { RatingInput } from './RatingInput';

const MAX_SHORT_QUESTION_LENGTH = 50;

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
  /** Grows into the free space, which moves the answers within reach of the thumb. */
  fillsSpace?: boolean;
}

export function QuestionCard({
  question,
  format,
  choiceIndex,
  onChoose,
  fillsSpace = false,
}: QuestionCardProps) {
  const { color, shade, icon } = formatStyles[format];
  const isLarge = !useIsCompactHeight() && fillsSpace;
  const largeSize = question.text.length <= MAX_SHORT_QUESTION_LENGTH ? 34 : 25;
  const answerProps = { label: question.text, color, selectedIndex: choiceIndex, onSelect: onChoose };
  useAnnouncement(question.text);
  return (
    <ScrollView style={fillsSpace ? styles.fill : styles.shrink} contentContainerStyle={styles.card}>
      <EnterView style={styles.grow}>
        <Panel fill={color} style={styles.panel}>
          {fillsSpace && (
            <View style={styles.watermark}>
              <Icon name={icon} size={isLarge ? 240 : 110} color={shade} />
            </View>
          )}
          <AppText role="heading" variant="bodyBold" size={isLarge ? largeSize : 17} color="textOnAccent">
            {question.text}
          </AppText>
        </Panel>
      </EnterView>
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
  grow: { flexGrow: 1 },
  card: { flexGrow: 1, gap: spacing.md },
  panel: { flexGrow: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  watermark: { position: 'absolute', top: -24, end: -24, opacity: 0.22, transform: [{ rotate: '12deg' }] },
});

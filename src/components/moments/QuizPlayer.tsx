import { formatStyles } from '../../themes';
import { QuestionSteps } from './parts/QuestionSteps';
import type { PlayerProps } from './types';

export function QuizPlayer({ challenge, round, controls }: PlayerProps<'quiz'>) {
  return (
    <QuestionSteps
      questions={challenge.questions}
      color={formatStyles.quiz.color}
      round={round}
      controls={controls}
    />
  );
}

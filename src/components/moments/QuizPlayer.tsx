import { QuestionSteps } from './parts/QuestionSteps';
import type { PlayerProps } from './types';

export function QuizPlayer({ challenge, round, controls }: PlayerProps<'quiz'>) {
  return <QuestionSteps questions={challenge.questions} format="quiz" round={round} controls={controls} />;
}

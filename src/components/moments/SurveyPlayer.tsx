import { QuestionSteps } from './parts/QuestionSteps';
import type { PlayerProps } from './types';

export function SurveyPlayer({ challenge, round, controls }: PlayerProps<'survey'>) {
  return <QuestionSteps questions={challenge.questions} format="survey" round={round} controls={controls} />;
}

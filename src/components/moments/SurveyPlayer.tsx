import { formatStyles } from '../../themes';
import { QuestionSteps } from './parts/QuestionSteps';
import type { PlayerProps } from './types';

export function SurveyPlayer({ challenge, round, controls }: PlayerProps<'survey'>) {
  return (
    <QuestionSteps
      questions={challenge.questions}
      color={formatStyles.survey.color}
      round={round}
      controls={controls}
    />
  );
}

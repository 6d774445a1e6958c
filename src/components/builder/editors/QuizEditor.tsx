import { createQuestionValues } from '../../../utils/campaigns/formValues';
import { ChoiceList } from './ChoiceList';
import { FormatNote } from './FormatNote';
import { QuestionList } from './QuestionList';

export function QuizEditor() {
  return (
    <>
      <FormatNote format="quiz" />
      <QuestionList
        name="quiz.questions"
        createQuestion={createQuestionValues}
        renderFields={(path) => <ChoiceList path={path} hasCorrectChoice />}
      />
    </>
  );
}

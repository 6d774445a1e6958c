import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBuilderForm } from '../../../hooks/builder/useBuilderForm';
import { createQuestionValues } from '../../../utils/campaigns/formValues';
import { ChipGroup } from '../../ui';
import { ChoiceList } from './ChoiceList';
import { FormatNote } from './FormatNote';
import { QuestionList, type QuestionPath } from './QuestionList';

function SurveyAnswerFields({ path }: { path: QuestionPath }) {
  const { t } = useTranslation('builder');
  const { control, clearErrors } = useBuilderForm();
  const { field } = useController({ control, name: `${path}.kind` });
  return (
    <>
      <ChipGroup
        wraps
        label={t('survey.kind')}
        options={[
          { value: 'rating', label: t('survey.rating'), icon: 'star' },
          { value: 'choice', label: t('survey.choice'), icon: 'format-list-bulleted' },
        ]}
        value={field.value}
        onChange={(kind) => {
          field.onChange(kind);
          clearErrors(`${path}.choices`);
        }}
      />
      {field.value === 'choice' && <ChoiceList path={path} />}
    </>
  );
}

export function SurveyEditor() {
  return (
    <>
      <FormatNote format="survey" />
      <QuestionList
        name="survey.questions"
        createQuestion={createQuestionValues}
        renderFields={(path) => <SurveyAnswerFields path={path} />}
      />
    </>
  );
}

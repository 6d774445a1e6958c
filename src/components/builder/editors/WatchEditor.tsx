import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBuilderForm } from '../../../hooks/builder/useBuilderForm';
import { createQuestionValues } from '../../../utils/campaigns/formValues';
import { parseIntegerInput } from '../../../utils/numbers';
import { MediaField } from '../../media/MediaField';
import { NumberField } from '../fields/NumberField';
import { ChoiceList } from './ChoiceList';
import { FormatNote } from './FormatNote';
import { QuestionList } from './QuestionList';

const MAX_CHECKPOINT_COUNT = 5;
const CHECKPOINT_INTERVAL_SEC = 5;

export function WatchEditor() {
  const { t } = useTranslation('builder');
  const { control, getValues } = useBuilderForm();
  const { field, fieldState } = useController({ control, name: 'watch.videoUrl' });

  function createNextCheckpoint() {
    const lastSec = parseIntegerInput(getValues('watch.checkpoints').at(-1)?.atSec ?? '') ?? 0;
    return createQuestionValues({ atSec: String(lastSec + CHECKPOINT_INTERVAL_SEC) });
  }

  return (
    <>
      <FormatNote format="watch" />
      <MediaField
        kind="video"
        label={t('watch.video')}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <QuestionList
        name="watch.checkpoints"
        maxCount={MAX_CHECKPOINT_COUNT}
        createQuestion={createNextCheckpoint}
        renderFields={(path) => (
          <>
            <NumberField name={`${path}.atSec`} label={t('watch.pauseAt')} suffix={t('secondsSuffix')} />
            <ChoiceList path={path} />
          </>
        )}
      />
    </>
  );
}

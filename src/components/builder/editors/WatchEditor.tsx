import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBuilderForm } from '../../../hooks/builder/useBuilderForm';
import { createQuestionValues } from '../../../utils/campaigns/formValues';
import { parseIntegerInput } from '../../../utils/numbers';
import { MediaField } from '../../media/MediaField';
import { Banner } from '../../ui';
import { NumberField } from '../fields/NumberField';
import { ChoiceList } from './ChoiceList';
import { FormatNote } from './FormatNote';
import { QuestionList, type QuestionPath } from './QuestionList';

const MAX_CHECKPOINT_COUNT = 5;
const CHECKPOINT_INTERVAL_SEC = 5;

/** A warning and not an error, because the player asks a late checkpoint when the video ends. */
function LateCheckpointWarning({ path, videoDurationSec }: { path: QuestionPath; videoDurationSec: number }) {
  const { t } = useTranslation('builder');
  const atSec = parseIntegerInput(useWatch({ control: useBuilderForm().control, name: `${path}.atSec` }));
  const seconds = Math.round(videoDurationSec);
  if (atSec === null || atSec <= seconds) return null;
  return <Banner message={t('watch.lateCheckpoint', { seconds })} />;
}

export function WatchEditor() {
  const { t } = useTranslation('builder');
  const { control, getValues } = useBuilderForm();
  const { field, fieldState } = useController({ control, name: 'watch.videoUrl' });
  const [videoDurationSec, setVideoDurationSec] = useState<number | null>(null);

  function changeVideo(url: string | null) {
    setVideoDurationSec(null);
    field.onChange(url);
  }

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
        onChange={changeVideo}
        onDurationLoad={setVideoDurationSec}
        error={fieldState.error?.message}
      />
      <QuestionList
        name="watch.checkpoints"
        maxCount={MAX_CHECKPOINT_COUNT}
        createQuestion={createNextCheckpoint}
        renderFields={(path) => (
          <>
            <NumberField name={`${path}.atSec`} label={t('watch.pauseAt')} suffix={t('secondsSuffix')} />
            {videoDurationSec !== null && (
              <LateCheckpointWarning path={path} videoDurationSec={videoDurationSec} />
            )}
            <ChoiceList path={path} />
          </>
        )}
      />
    </>
  );
}

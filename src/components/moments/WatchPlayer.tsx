import { useEvent, useEventListener } from 'expo';
import { impactAsync } from 'expo-haptics';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatStyles } from '../../themes';
import { IconButton, InfoLine } from '../ui';
import { useMomentVideo, VideoFrame, type MomentVideo } from './parts/MomentVideo';
import { ProgressCaption } from './parts/ProgressCaption';
import { QuestionCard } from './parts/QuestionCard';
import type { PlayerProps } from './types';

function Checkpoints({
  video,
  challenge: { checkpoints },
  round,
  controls,
}: PlayerProps<'watch'> & { video: MomentVideo }) {
  const { t } = useTranslation('moments');
  const { player } = video;
  const { color } = formatStyles.watch;
  // A resumed play always has a checkpoint left, because answering the last one is what sends the answers.
  const [savedIndexes] = useState(() =>
    (round.savedAnswers.choiceIndexes ?? []).slice(0, checkpoints.length - 1),
  );
  const [choiceIndexes, setChoiceIndexes] = useState(savedIndexes);
  const [isAsking, setIsAsking] = useState(false);
  const [hasVideoEnded, setHasVideoEnded] = useState(false);
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: player.playing });
  const checkpoint = checkpoints[choiceIndexes.length];
  const resumeSec = checkpoints[savedIndexes.length - 1]?.atSec ?? 0;

  useEffect(() => {
    player.seekBy(resumeSec - player.currentTime);
    player.play();
  }, [player, resumeSec]);

  function askQuestion() {
    if (isAsking || !checkpoint) return;
    player.pause();
    setIsAsking(true);
    void impactAsync();
  }

  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (checkpoint && currentTime >= checkpoint.atSec) askQuestion();
  });
  useEventListener(player, 'playToEnd', () => {
    setHasVideoEnded(true);
    askQuestion();
  });

  function answerQuestion(choiceIndex: number) {
    const nextIndexes = [...choiceIndexes, choiceIndex];
    setChoiceIndexes(nextIndexes);
    controls.saveAnswers({ choiceIndexes: nextIndexes });
    if (nextIndexes.length === checkpoints.length)
      controls.finishRound({ choiceIndexes: nextIndexes }, checkpoint?.atSec);
    // Checkpoints past the end of the video are asked one after another.
    else if (!hasVideoEnded && player.currentTime < player.duration) {
      setIsAsking(false);
      player.play();
    }
  }

  const number = Math.min(choiceIndexes.length + 1, checkpoints.length);
  return (
    <>
      <VideoFrame video={video}>
        {/* The system pauses the video in the background and during a call. */}
        {!isPlaying && !isAsking && video.status === 'readyToPlay' && (
          <IconButton variant="primary" icon="play" label={t('resume')} onPress={() => player.play()} />
        )}
      </VideoFrame>
      <ProgressCaption
        text={t('question.progress', { number, total: checkpoints.length })}
        doneCount={choiceIndexes.length}
        totalCount={checkpoints.length}
        color={color}
      />
      {isAsking && checkpoint ? (
        <QuestionCard key={number} question={checkpoint} format="watch" onChoose={answerQuestion} />
      ) : (
        <InfoLine
          icon={checkpoint ? 'eye' : 'timer-sand'}
          color={color}
          text={t(checkpoint ? 'watch.keepWatching' : 'checking')}
        />
      )}
    </>
  );
}

export function WatchPlayer(props: PlayerProps<'watch'>) {
  const video = useMomentVideo();
  return video && <Checkpoints {...props} video={video} />;
}

import type { ReactElement } from 'react';
import { FortunePlayer } from './FortunePlayer';
import { MarketPlayer } from './MarketPlayer';
import { PuzzlePlayer } from './PuzzlePlayer';
import { QuizPlayer } from './QuizPlayer';
import { RevealPlayer } from './RevealPlayer';
import { SocialPlayer } from './SocialPlayer';
import { SurveyPlayer } from './SurveyPlayer';
import { TapPlayer } from './TapPlayer';
import { WatchPlayer } from './WatchPlayer';
import type { PlayerProps } from './types';

export function Player({ challenge, ...props }: PlayerProps): ReactElement {
  switch (challenge.format) {
    case 'fortune':
      return <FortunePlayer {...props} challenge={challenge} />;
    case 'reveal':
      return <RevealPlayer {...props} challenge={challenge} />;
    case 'tap':
      return <TapPlayer {...props} challenge={challenge} />;
    case 'watch':
      return <WatchPlayer {...props} challenge={challenge} />;
    case 'quiz':
      return <QuizPlayer {...props} challenge={challenge} />;
    case 'survey':
      return <SurveyPlayer {...props} challenge={challenge} />;
    case 'social':
      return <SocialPlayer {...props} challenge={challenge} />;
    case 'market':
      return <MarketPlayer {...props} challenge={challenge} />;
    case 'puzzle':
      return <PuzzlePlayer {...props} challenge={challenge} />;
  }
}

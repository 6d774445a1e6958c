import type { ComponentType } from 'react';
import type { FormatName } from '../../../themes';
import { FortuneEditor } from './FortuneEditor';
import { MarketEditor } from './MarketEditor';
import { PuzzleEditor } from './PuzzleEditor';
import { QuizEditor } from './QuizEditor';
import { RevealEditor } from './RevealEditor';
import { SocialEditor } from './SocialEditor';
import { SurveyEditor } from './SurveyEditor';
import { TapEditor } from './TapEditor';
import { WatchEditor } from './WatchEditor';

const EDITORS: Record<FormatName, ComponentType> = {
  fortune: FortuneEditor,
  reveal: RevealEditor,
  tap: TapEditor,
  watch: WatchEditor,
  quiz: QuizEditor,
  survey: SurveyEditor,
  social: SocialEditor,
  market: MarketEditor,
  puzzle: PuzzleEditor,
};

export function FormatEditor({ format }: { format: FormatName }) {
  const Editor = EDITORS[format];
  return <Editor />;
}

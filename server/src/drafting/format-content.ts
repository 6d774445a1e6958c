import type { Format, FormatSettings } from '../formats/formats.js';
import { normalizeIdentifier } from '../text/normalize.js';
import { splitFoldedWords } from '../text/search.js';
import type { DraftWriter } from './draft-writer.js';
import type { DraftItem } from './queries.js';
import { writeQuizQuestions } from './quiz-questions.js';
import type { GeneratedDraft } from './schemas.js';

const MARKET_ITEM_COUNT = 4;
/** Early enough for the shortest video that a partner is likely to add. */
const CHECKPOINT_SEC = 3;

interface FormatContent {
  settings: FormatSettings;
  durationSec: number;
  missingInputs?: GeneratedDraft['missingInputs'];
}

function writeSurveyQuestions({ brand, phrases: { survey }, pickDistinct }: DraftWriter) {
  const itemNames = pickDistinct(
    brand.items.map(({ name }) => name),
    4,
    normalizeIdentifier,
  );
  return [
    { kind: 'rating' as const, text: survey.rating(brand.name), choices: [] },
    { kind: 'choice' as const, ...survey.byCategory[brand.category] },
    {
      kind: 'choice' as const,
      ...(itemNames.length > 1 ? { text: survey.favourite, choices: itemNames } : survey.frequency),
    },
  ];
}

/** The longest Latin word of the brand's name and two digits, which any keyboard can type. */
function createSecretCode({ brand, random }: DraftWriter): string {
  const latinWords = splitFoldedWords(brand.name).filter((word) => /^[a-z]{3,12}$/.test(word));
  const [word = 'perk'] = latinWords.sort((left, right) => right.length - left.length);
  return `${word.toUpperCase()}${10 + random.nextInteger(90)}`;
}

export function writeFormatContent(
  writer: DraftWriter,
  format: Format,
  rewardItem: DraftItem | undefined,
): FormatContent {
  const { brand, phrases, random } = writer;
  switch (format) {
    case 'fortune':
    case 'reveal':
      return { settings: { format, config: {} }, durationSec: 45 };
    case 'puzzle':
      return { settings: { format, config: {} }, durationSec: 90 };
    case 'tap':
      return {
        settings: { format, config: { tapTarget: 60 + 10 * random.nextInteger(4) } },
        durationSec: 30,
      };
    case 'quiz':
      return {
        settings: { format, config: { questions: writeQuizQuestions(writer, rewardItem) } },
        durationSec: 60,
      };
    case 'survey':
      return { settings: { format, config: { questions: writeSurveyQuestions(writer) } }, durationSec: 60 };
    case 'watch': {
      const checkpoints = [{ atSec: CHECKPOINT_SEC, ...phrases.survey.byCategory[brand.category] }];
      return {
        settings: { format, config: { videoUrl: null, checkpoints } },
        durationSec: 60,
        missingInputs: ['video'],
      };
    }
    case 'social': {
      const config = { secretCode: createSecretCode(writer), hint: phrases.secretCodeHint, linkUrl: '' };
      return { settings: { format, config }, durationSec: 120, missingInputs: ['secretCodePost'] };
    }
    case 'market': {
      const itemCount = Math.min(MARKET_ITEM_COUNT, brand.items.length) || MARKET_ITEM_COUNT;
      return {
        settings: { format, config: { itemCount } },
        durationSec: 60,
        missingInputs: brand.items.length > 0 ? [] : ['catalogue'],
      };
    }
  }
}

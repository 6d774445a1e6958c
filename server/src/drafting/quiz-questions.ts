import { CategorySchema } from '../http/schemas.js';
import { shuffleItems } from '../random.js';
import { normalizeIdentifier } from '../text/normalize.js';
import type { DraftWriter } from './draft-writer.js';
import type { DraftItem } from './queries.js';

const MAX_QUESTION_COUNT = 5;
const WRONG_CHOICE_COUNT = 2;
const MAX_CHOICE_LENGTH = 80;

interface Fact {
  text: string;
  answer: string;
  wrongAnswers: string[];
}

function createPriceFact({ brand, phrases, formatPrice }: DraftWriter, item: DraftItem): Fact {
  // Wrong prices are the catalogue's other prices, so that they look as plausible as the right one.
  const otherPrices =
    brand.items.length > WRONG_CHOICE_COUNT ? brand.items.map(({ priceMinor }) => priceMinor) : [];
  const wrongPrices = otherPrices.some((price) => price !== item.priceMinor)
    ? otherPrices
    : [2 * item.priceMinor, 3 * item.priceMinor];
  return {
    text: phrases.quiz.price(brand.firstStore.name, item.name),
    answer: formatPrice(item.priceMinor),
    wrongAnswers: wrongPrices.map(formatPrice),
  };
}

function createSectionFact({ brand, phrases }: DraftWriter, item: DraftItem): Fact {
  return {
    text: phrases.quiz.section(item.name),
    answer: item.categoryName,
    wrongAnswers: brand.items.map(({ categoryName }) => categoryName),
  };
}

function createCheapestFact({ brand, phrases, pickDistinct }: DraftWriter): Fact {
  const [cheapest, ...others] = pickDistinct(
    brand.items,
    WRONG_CHOICE_COUNT + 1,
    ({ priceMinor }) => priceMinor,
  ).sort((left, right) => left.priceMinor - right.priceMinor);
  return {
    text: phrases.quiz.cheapest(brand.firstStore.name),
    answer: cheapest?.name ?? '',
    wrongAnswers: others.map(({ name }) => name),
  };
}

function formatMinuteOfDay(minute: number): string {
  return new Date(minute * 60_000).toISOString().slice(11, 16);
}

function createOpeningFact({ brand, phrases }: DraftWriter): Fact {
  const mondayMinutes = brand.firstStore.hours
    .filter(({ weekday }) => weekday === 1)
    .map(({ opensAtMinute }) => opensAtMinute);
  const text = phrases.quiz.opening(brand.firstStore.name);
  if (mondayMinutes.length === 0) return { text, answer: '', wrongAnswers: [] };
  const minute = Math.min(...mondayMinutes);
  return {
    text,
    answer: formatMinuteOfDay(minute),
    wrongAnswers: [-120, -60, 60, 120].map((offset) => formatMinuteOfDay(minute + offset)),
  };
}

function listBrandFacts({ brand, phrases }: DraftWriter): Fact[] {
  const storeCounts = [-2, -1, 1, 2]
    .map((offset) => brand.openStoreCount + offset)
    .filter((count) => count > 0);
  return [
    {
      text: phrases.quiz.storeCount(brand.name),
      answer: String(brand.openStoreCount),
      wrongAnswers: storeCounts.map(String),
    },
    {
      text: phrases.quiz.category(brand.name),
      answer: phrases.categoryNames[brand.category],
      wrongAnswers: CategorySchema.options.map((category) => phrases.categoryNames[category]),
    },
  ];
}

function isUsableChoice(choice: string): boolean {
  return choice !== '' && choice.length <= MAX_CHOICE_LENGTH;
}

/** Returns no question when the brand's data gives the fact no answer or no wrong choice. */
function createQuestions({ random, pickDistinct }: DraftWriter, { text, answer, wrongAnswers }: Fact) {
  const candidates = wrongAnswers.filter(
    (choice) => isUsableChoice(choice) && normalizeIdentifier(choice) !== normalizeIdentifier(answer),
  );
  if (!isUsableChoice(answer) || candidates.length === 0) return [];
  const choices = shuffleItems(random, [
    answer,
    ...pickDistinct(candidates, WRONG_CHOICE_COUNT, normalizeIdentifier),
  ]);
  return [{ text, choices, correctIndex: choices.indexOf(answer) }];
}

/** Every answer is read from the brand's catalogue or stores. `rewardItem` is left out: the body states its price. */
export function writeQuizQuestions(writer: DraftWriter, rewardItem: DraftItem | undefined) {
  const otherItems = writer.brand.items.filter((item) => item !== rewardItem);
  const items = writer.pickDistinct(otherItems, 2, ({ name }) => name);
  const facts = [
    ...items.map((item, index) =>
      index === 0 ? createPriceFact(writer, item) : createSectionFact(writer, item),
    ),
    createCheapestFact(writer),
    createOpeningFact(writer),
    ...listBrandFacts(writer),
  ];
  const questions = facts.flatMap((fact) => createQuestions(writer, fact)).slice(0, MAX_QUESTION_COUNT);
  return shuffleItems(writer.random, questions);
}

import type { Locator, Page } from '@playwright/test';
import type { FormatName } from '../../src/themes/formats';
import { createBrand, createLiveCampaign, createUser } from './api';
import type { App } from './app';

type Phone = Pick<App, 'page' | 't' | 'pressButton'>;

/** The parts of a campaign's `config` that a winner must know or do. */
export interface MomentConfig {
  tapTarget?: number;
  questions?: { correctIndex?: number | null }[];
  checkpoints?: unknown[];
  secretCode?: string;
  itemCount?: number;
}

const GRID_SIZE = 3;
const TILE_COUNT = GRID_SIZE * GRID_SIZE;

/** From the feed: opens the first offer whose card matches `cardName`. */
export async function openOffer({ page }: Phone, cardName: string) {
  await page.getByRole('button', { name: cardName }).first().click();
}

/** From the feed: opens the offer, passes the introduction and waits for the countdown. */
export async function startMoment(phone: Phone, cardName: string) {
  await openOffer(phone, cardName);
  await phone.pressButton(phone.t('feed:offer.play'));
  await phone.pressButton(phone.t('moments:start'));
  await phone.page.getByRole('timer').waitFor();
}

async function getBox(locator: ReturnType<Page['locator']>) {
  await locator.hover();
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${String(locator)} has no bounding box.`);
  return box;
}

/** Zigzags over the foil from the top, in `strokeCount` of the five strokes that clear it. */
export async function scratchFoil({ page }: Phone, strokeCount = 5) {
  const { x, y, width, height } = await getBox(page.getByTestId('foil'));
  await page.mouse.move(x + 8, y + height * 0.1);
  await page.mouse.down();
  for (let index = 0; index < strokeCount; index++) {
    const [startX, endX] = index % 2 === 0 ? [x + 8, x + width - 8] : [x + width - 8, x + 8];
    await page.mouse.move(startX, y + height * (0.1 + index * 0.19));
    await page.mouse.move(endX, y + height * (0.1 + index * 0.19), { steps: 4 });
  }
  await page.mouse.up();
}

export function getTapTarget({ page, t }: Phone, tapCount: number, tapTarget: number) {
  return page.getByRole('button', { name: t('moments:tap.target', { tapCount, tapTarget }), exact: true });
}

export async function tapRepeatedly(phone: Phone, tapCount: number, tapTarget: number) {
  const { x, y, width, height } = await getBox(getTapTarget(phone, 0, tapTarget));
  for (let index = 0; index < tapCount; index++) await phone.page.mouse.click(x + width / 2, y + height / 2);
}

async function chooseAnswer({ page, t }: Phone, questionIndex: number, total: number, choiceIndex: number) {
  await page.getByText(t('moments:question.progress', { number: questionIndex + 1, total })).waitFor();
  await page.getByRole('radio').nth(choiceIndex).click();
}

export async function answerQuestions(phone: Phone, choiceIndexes: number[]) {
  for (const [index, choiceIndex] of choiceIndexes.entries()) {
    await chooseAnswer(phone, index, choiceIndexes.length, choiceIndex);
    await phone.pressButton(
      phone.t(index === choiceIndexes.length - 1 ? 'moments:question.finish' : 'moments:question.next'),
    );
  }
}

export async function enterSecretCode({ page, t, pressButton }: Phone, code: string) {
  await page.getByRole('textbox', { name: t('moments:social.code') }).fill(code);
  await pressButton(t('moments:social.submit'));
}

/** The target is relative to the tile, because `hover` can scroll the page while other tiles are still moving. */
async function dragTile(page: Page, tile: Locator, sourceIndex: number, targetIndex: number) {
  await tile.hover();
  const { x, y, width, height } = await getBox(tile);
  const columnOffset = (targetIndex % GRID_SIZE) - (sourceIndex % GRID_SIZE);
  const rowOffset = Math.floor(targetIndex / GRID_SIZE) - Math.floor(sourceIndex / GRID_SIZE);
  await page.mouse.down();
  await page.mouse.move(x + (columnOffset + 0.5) * width, y + (rowOffset + 0.5) * height, { steps: 8 });
  await page.mouse.up();
}

/** Swaps by dragging and by two taps in turn, so that both gestures are exercised. */
async function solvePuzzle({ page, t }: Phone) {
  const numbers = Array.from({ length: TILE_COUNT }, (_, index) => index + 1);
  const getTile = (tile: number, slot: number) =>
    page.getByRole('checkbox', { name: t('moments:puzzle.tile', { tile, slot }), exact: true });
  for (const number of numbers) {
    if (await getTile(number, number).isVisible()) continue;
    const ownTile = numbers.map((slot) => getTile(number, slot)).reduce((first, second) => first.or(second));
    const occupant = numbers.map((tile) => getTile(tile, number)).reduce((first, second) => first.or(second));
    if (number % 2 === 0) {
      await ownTile.click();
      await occupant.click();
    } else {
      const visibilities = await Promise.all(numbers.map((slot) => getTile(number, slot).isVisible()));
      await dragTile(page, ownTile, visibilities.indexOf(true), number - 1);
    }
    await getTile(number, number).waitFor();
    if (
      await page
        .getByText(t('moments:puzzle.progress', { placedCount: TILE_COUNT, total: TILE_COUNT }))
        .isVisible()
    )
      return;
  }
}

const answerCorrectly = (phone: Phone, { questions = [] }: MomentConfig) =>
  answerQuestions(
    phone,
    questions.map((question) => question.correctIndex ?? 0),
  );

/** Each function completes a started moment of its format. */
export const MOMENT_SOLVERS: Record<FormatName, (phone: Phone, config: MomentConfig) => Promise<void>> = {
  fortune: ({ t, pressButton }) => pressButton(t('moments:fortune.spin')),
  reveal: (phone) => scratchFoil(phone),
  tap: (phone, { tapTarget = 0 }) => tapRepeatedly(phone, tapTarget, tapTarget),
  async watch(phone, { checkpoints = [] }) {
    for (const index of checkpoints.keys()) await chooseAnswer(phone, index, checkpoints.length, 0);
  },
  quiz: answerCorrectly,
  survey: answerCorrectly,
  social: (phone, { secretCode = '' }) => enterSecretCode(phone, secretCode),
  async market({ page, t, pressButton }, { itemCount = 0 }) {
    for (let index = 0; index < itemCount; index++) {
      await page.getByTestId('market-item').nth(index).click();
      await pressButton(t(index === itemCount - 1 ? 'moments:market.claim' : 'moments:market.keepBrowsing'));
    }
  },
  puzzle: solvePuzzle,
};

/** From the feed: plays the offer whose card matches `cardName`, and waits for the "Won" banner. */
export async function winMoment(
  phone: Phone,
  cardName: string,
  format: FormatName,
  config: MomentConfig = {},
) {
  await startMoment(phone, cardName);
  await MOMENT_SOLVERS[format](phone, config);
  await phone.page.getByRole('heading', { name: phone.t('moments:result.won'), exact: true }).waitFor();
}

/** Publishes one campaign of a new brand named Café Jasmin, at a position where the feed holds nothing else. */
export async function createOffer(overrides = {}) {
  const owner = await createUser();
  const brand = await createBrand(owner);
  return { owner, position: brand.position, campaign: await createLiveCampaign(owner, brand, overrides) };
}

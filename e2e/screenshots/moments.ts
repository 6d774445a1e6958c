import type { FormatName } from '../../src/themes/formats';
import { DEMO_POSITION } from '../support/api';
import {
  answerQuestions,
  enterSecretCode,
  openOffer,
  scratchFoil,
  startMoment,
  tapRepeatedly,
} from '../support/moments';
import { failRequests, stubResponse, type Scene, type SceneContext } from '../support/scenes';

type Step = (context: SceneContext) => Promise<unknown>;

/** Leaves the demo campaign of `format` as the only card of the feed. */
async function keepOnlyFormat({ page, user }: SceneContext, format: FormatName) {
  const feed = await user?.get(`/feed?lat=${DEMO_POSITION.lat}&lng=${DEMO_POSITION.lng}&limit=50`);
  const card = feed.items.find((item: { format: string }) => item.format === format);
  await stubResponse(page, '/feed', { items: [card], nextCursor: null });
}

const getCardName = ({ t }: SceneContext, format: FormatName) => `, ${t(`ui:formats.${format}`)},`;

function createScene(name: string, format: FormatName, run: Step): Scene {
  return { name, account: 'new', prepare: (context) => keepOnlyFormat(context, format), run };
}

function createIntroScene(format: FormatName): Scene {
  return createScene(`intro-${format}`, format, async (context) => {
    await openOffer(context, getCardName(context, format));
    await context.pressButton(context.t('feed:offer.play'));
  });
}

function createPlayScene(name: string, format: FormatName, play?: Step): Scene {
  return createScene(name, format, async (context) => {
    await startMoment(context, getCardName(context, format));
    await play?.(context);
  });
}

const waitForText = ({ page, t }: SceneContext, key: string) => page.getByText(t(key)).waitFor();

export const scenes: Scene[] = [
  createIntroScene('fortune'),
  createIntroScene('watch'),
  createPlayScene('fortune', 'fortune'),
  createPlayScene('reveal', 'reveal'),
  createPlayScene('reveal-scratched', 'reveal', (context) => scratchFoil(context, 2)),
  createPlayScene('tap', 'tap', (context) => tapRepeatedly(context, 37, 60)),
  createPlayScene('watch', 'watch', ({ page }) => page.getByRole('radio').first().waitFor()),
  createPlayScene('quiz', 'quiz', ({ page }) => page.getByRole('radio').first().click()),
  createPlayScene('survey', 'survey', async ({ page, t, pressButton }) => {
    await page.getByRole('radio').first().click();
    await pressButton(t('moments:question.next'));
    await page.getByRole('radio').nth(3).click();
  }),
  createPlayScene('social', 'social', (context) => enterSecretCode(context, 'LEMON')),
  createPlayScene('market', 'market', async ({ page, t, pressButton }) => {
    await page.getByTestId('market-item').first().click();
    await pressButton(t('moments:market.keepBrowsing'));
  }),
  createPlayScene('market-item', 'market', ({ page }) => page.getByTestId('market-item').first().click()),
  createPlayScene('puzzle', 'puzzle', ({ page }) => page.getByRole('checkbox').first().click()),
  createPlayScene('leave', 'fortune', ({ t, pressButton }) => pressButton(t('close'))),
  createPlayScene('won', 'quiz', async (context) => {
    await answerQuestions(context, [0, 1, 2]);
    await waitForText(context, 'moments:result.addedToWallet');
  }),
  createPlayScene('lost', 'quiz', async (context) => {
    await answerQuestions(context, [2, 2, 0]);
    await waitForText(context, 'moments:loss.quiz.title');
  }),
  createScene('start-error', 'quiz', async (context) => {
    await failRequests(context.page, /\/plays$/);
    await openOffer(context, getCardName(context, 'quiz'));
    await context.pressButton(context.t('feed:offer.play'));
    await context.pressButton(context.t('moments:start'));
  }),
  createPlayScene('finish-offline', 'fortune', async ({ page, t, pressButton, goOffline }) => {
    await goOffline();
    await pressButton(t('moments:fortune.spin'));
    await page.getByRole('button', { name: t('retry') }).waitFor();
  }),
];

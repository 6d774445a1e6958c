import type { FormatName } from '../../src/themes/formats';
import { createBrand, createLiveCampaign, DEMO_POSITION } from '../support/api';
import { answerQuestions, enterSecretCode, openOffer, startMoment, tapRepeatedly } from '../support/moments';
import {
  createOfflineRun,
  failRequests,
  stallRequests,
  stubResponse,
  type Scene,
  type SceneContext,
} from '../support/scenes';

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

const FINISH_PATH = /\/finish$/;
const PREVIEW_PATH = /\/previews$/;

function stubOutcome({ page }: SceneContext, lossReason: string | null) {
  const result = lossReason ? 'lost' : 'won';
  const nextPlayAt = new Date(Date.now() + 24 * 3_600_000).toISOString();
  return stubResponse(page, FINISH_PATH, { result, lossReason, coupon: null, nextPlayAt });
}

/** A play of `format` that starts with only `remainingMs` on its countdown. */
function createShortPlayScene(name: string, format: FormatName, remainingMs: number, play: Step): Scene {
  return createScene(name, format, async (context) => {
    await context.page.route('**/plays', async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: { ...(await response.json()), remainingMs } });
    });
    await startMoment(context, getCardName(context, format));
    await play(context);
  });
}

/** One diagonal stroke, which uncovers too little to clear the foil. */
async function scratchDiagonally({ page }: SceneContext) {
  const foil = page.getByTestId('foil');
  await foil.hover({ position: { x: 50, y: 190 } });
  await page.mouse.down();
  await foil.hover({ position: { x: 150, y: 70 } });
  await foil.hover({ position: { x: 170, y: 160 } });
  await foil.hover({ position: { x: 250, y: 80 } });
  await page.mouse.up();
}

function createPreviewScene(name: string, run: Step): Scene {
  return {
    name,
    account: 'new',
    mode: 'partner',
    prepare: async ({ user }) => user && createLiveCampaign(user, await createBrand(user)),
    async run(context) {
      await context.page.getByRole('button', { name: 'Spin for a coffee' }).click();
      await context.page.getByRole('button', { name: context.t('campaigns:actions.preview') }).waitFor();
      await run(context);
    },
  };
}

const openPreview = ({ t, pressButton }: SceneContext) => pressButton(t('campaigns:actions.preview'));

export const scenes: Scene[] = [
  createIntroScene('fortune'),
  createIntroScene('watch'),
  createIntroScene('puzzle'),
  createPlayScene('fortune', 'fortune'),
  createPlayScene('reveal', 'reveal'),
  createPlayScene('reveal-scratched', 'reveal', async (context) => {
    await stubOutcome(context, null);
    await scratchDiagonally(context);
  }),
  createPlayScene('tap', 'tap', (context) => tapRepeatedly(context, 37, 60)),
  createPlayScene('watch-playing', 'watch'),
  createPlayScene('watch', 'watch', ({ page }) => page.getByRole('radio').first().waitFor()),
  createPlayScene('quiz', 'quiz', ({ page }) => page.getByRole('radio').first().click()),
  createPlayScene('survey', 'survey', async ({ page, t, pressButton }) => {
    await page.getByRole('radio').first().click();
    await pressButton(t('moments:question.next'));
    await page.getByRole('radio').nth(3).click();
  }),
  createPlayScene('social', 'social', async (context) => {
    await enterSecretCode(context, 'LEMON');
    await waitForText(context, 'moments:errors.wrong_code');
  }),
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
  createPlayScene('lost-draw', 'reveal', async (context) => {
    await stubOutcome(context, 'draw_lost');
    await context.pressButton(context.t('moments:reveal.revealAll'));
    await waitForText(context, 'moments:loss.unlucky.message');
  }),
  createPlayScene('lost-sold-out', 'reveal', async (context) => {
    await stubResponse(context.page, FINISH_PATH, {
      result: 'lost',
      lossReason: 'sold_out',
      coupon: null,
      nextPlayAt: null,
    });
    await context.pressButton(context.t('moments:reveal.revealAll'));
    await waitForText(context, 'moments:loss.soldOut.message');
  }),
  createShortPlayScene('last-seconds', 'tap', 10_000, (context) => tapRepeatedly(context, 4, 60)),
  createShortPlayScene('time-up', 'puzzle', 2000, async (context) => {
    await stallRequests(context.page, FINISH_PATH);
    await waitForText(context, 'moments:timeUp');
  }),
  createShortPlayScene('lost-timeout', 'puzzle', 1000, (context) =>
    waitForText(context, 'moments:loss.timeout.message'),
  ),
  createPreviewScene('preview', async (context) => {
    await openPreview(context);
    await waitForText(context, 'moments:howToPlay');
  }),
  createPreviewScene('preview-loading', async (context) => {
    await stallRequests(context.page, PREVIEW_PATH);
    await openPreview(context);
  }),
  createPreviewScene('preview-error', async (context) => {
    await failRequests(context.page, PREVIEW_PATH);
    await openPreview(context);
  }),
  createPreviewScene('preview-offline', createOfflineRun(openPreview)),
  createPreviewScene('preview-won', async (context) => {
    await openPreview(context);
    await context.pressButton(context.t('moments:start'));
    await context.pressButton(context.t('moments:fortune.spin'));
    await waitForText(context, 'moments:result.closePreview');
  }),
  createScene('video-loading', 'watch', async (context) => {
    await stallRequests(context.page, /\.mp4$/);
    await openOffer(context, getCardName(context, 'watch'));
    await context.pressButton(context.t('feed:offer.play'));
    await waitForText(context, 'moments:watch.buffering');
  }),
  createScene('video-error', 'watch', async (context) => {
    await failRequests(context.page, /\.mp4$/);
    await openOffer(context, getCardName(context, 'watch'));
    await context.pressButton(context.t('feed:offer.play'));
    await waitForText(context, 'moments:watch.failed');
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

import { createUser, expect, findAccessibilityViolations, test, winCoupon, type App } from './support';
import {
  answerQuestions,
  createOffer,
  enterSecretCode,
  openOffer,
  scratchFoil,
  startMoment,
  winMoment,
} from './support/moments';

const BRAND = 'Café Jasmin';
const QUIZ = {
  format: 'quiz',
  config: {
    questions: [
      { text: 'Which bean do we roast?', choices: ['Arabica', 'Robusta'], correctIndex: 0 },
      { text: 'When do we open?', choices: ['At 9', 'At 7'], correctIndex: 1 },
    ],
  },
};

const getWonBanner = ({ page }: App) => page.getByRole('heading', { name: 'Won', exact: true });

test('acceptance 3: the first buyer wins the only coupon, the second loses, and the campaign ends', async ({
  openApp,
}) => {
  const { owner, position, campaign } = await createOffer({ stockTotal: 1, winProbability: 1 });
  const first = await openApp({ user: await createUser(), position });
  const second = await openApp({ user: await createUser(), position });
  await startMoment(second, BRAND);

  await winMoment(first, BRAND, 'fortune');
  await second.pressButton('Spin');

  await expect(first.page.getByText('Added to your Wallet')).toBeVisible();
  await expect(second.page.getByText('Someone got the last one first')).toBeVisible();
  expect(await owner.get(`/campaigns/${campaign.id}`)).toMatchObject({ status: 'ended', stockLeft: 0 });
});

test('acceptance 4: a replay is blocked, with the time until the next play', async ({ openApp }) => {
  const { position } = await createOffer();
  const app = await openApp({ user: await createUser(), position });
  await winMoment(app, BRAND, 'fortune');
  await app.pressButton('Back to offers');

  await openOffer(app, 'Play again in 24 hours');

  await expect(app.page.getByRole('button', { name: 'Play again in 24 hours', exact: true })).toBeDisabled();
});

test('a play made on another phone blocks the start and shows the time until the next play', async ({
  openApp,
}) => {
  const { position, campaign } = await createOffer();
  const user = await createUser();
  const app = await openApp({ user, position });
  await openOffer(app, BRAND);
  await app.pressButton('Play');
  await winCoupon(user, campaign);

  await app.pressButton('Start');

  await expect(app.page.getByRole('button', { name: 'Play again in 24 hours', exact: true })).toBeDisabled();
});

test('a restart resumes the play at the next question', async ({ openApp }) => {
  const { position } = await createOffer(QUIZ);
  const app = await openApp({ user: await createUser(), position });
  await startMoment(app, BRAND);
  await app.page.getByRole('radio', { name: 'Arabica' }).click();

  await app.restart();
  await app.page.getByRole('radio', { name: 'At 7' }).click();
  await app.pressButton('Finish');

  await expect(getWonBanner(app)).toBeVisible();
});

test('a restart before the foil is cleared shows the stored result', async ({ openApp }) => {
  const { position } = await createOffer({ format: 'reveal' });
  const user = await createUser();
  const app = await openApp({ user, position });
  await startMoment(app, BRAND);
  await scratchFoil(app, 1);
  await expect.poll(async () => (await user.get('/wallet')).items).toHaveLength(1);

  await app.restart();

  await expect(getWonBanner(app)).toBeVisible();
});

test('a lost response is requested again and issues one coupon', async ({ openApp }) => {
  const { position } = await createOffer();
  const user = await createUser();
  const app = await openApp({ user, position });
  await app.page.route('**/finish', (route) => route.fetch().then(() => route.abort()), { times: 1 });

  await winMoment(app, BRAND, 'fortune');

  expect((await user.get('/wallet')).items).toHaveLength(1);
});

test('answers given offline are sent when the connection returns', async ({ openApp }) => {
  const { position } = await createOffer(QUIZ);
  const app = await openApp({ user: await createUser(), position });
  await startMoment(app, BRAND);
  await app.goOffline();
  await answerQuestions(app, [0, 1]);
  await app.page.getByRole('alert').filter({ hasText: 'Needs a connection' }).waitFor();

  await app.goOnline();

  await expect(getWonBanner(app)).toBeVisible();
});

test('a buyer who confirmed leaving can resume from the offer', async ({ openApp }) => {
  const { position } = await createOffer();
  const app = await openApp({ user: await createUser(), position });
  await startMoment(app, BRAND);
  await app.pressButton('Close');
  await app.pressButton('Leave');
  await expect(app.page.getByRole('timer')).toBeHidden();

  await app.pressButton('Resume');

  await expect(app.page.getByRole('timer')).toBeVisible();
});

test('three wrong codes lose the play', async ({ openApp }) => {
  const { position } = await createOffer({ format: 'social', config: { secretCode: 'OLIVE' } });
  const app = await openApp({ user: await createUser(), position });
  await startMoment(app, BRAND);

  await enterSecretCode(app, 'fig');
  await app.page.getByText('2 tries left').waitFor();
  await enterSecretCode(app, 'date');
  await app.page.getByText('1 try left').waitFor();
  await enterSecretCode(app, 'lemon');

  await expect(app.page.getByText('That wasn’t the code')).toBeVisible();
});

test('a coupon won under reduced motion opens offline from the result', async ({ openApp }) => {
  const { position } = await createOffer();
  const user = await createUser();
  const app = await openApp({ user, position, reducedMotion: 'reduce' });
  await winMoment(app, BRAND, 'fortune');
  const [{ code6 }] = (await user.get('/wallet')).items;

  await app.goOffline();
  await app.pressButton('Show coupon');

  await expect(app.page.getByText(new RegExp(`${code6.slice(0, 3)}\\s${code6.slice(3)}`))).toBeVisible();
});

test('a running game has no serious accessibility finding', async ({ openApp }) => {
  const { position } = await createOffer(QUIZ);
  const app = await openApp({ user: await createUser(), position });
  await startMoment(app, BRAND);

  await expect.poll(() => findAccessibilityViolations(app.page)).toEqual([]);
});

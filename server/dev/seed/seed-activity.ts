import { hashEmail } from '../../src/auth/hashing.js';
import type { SessionUser } from '../../src/auth/sessions.js';
import type { Campaign } from '../../src/campaigns/schemas.js';
import type { AppContext } from '../../src/context.js';
import type { Coupon } from '../../src/coupons/schemas.js';
import { transferCoupon } from '../../src/coupons/transfer.js';
import type { Answers } from '../../src/formats/rules.js';
import { finishPlay } from '../../src/plays/finish-play.js';
import { startPlay } from '../../src/plays/start-play.js';
import { drawFraction } from '../../src/random.js';
import { redeemCoupon } from '../../src/redemptions/redeem.js';
import { addMilliseconds, DAY_MS, HOUR_MS, SECOND_MS } from '../../src/time.js';
import { updateProfile } from '../../src/users/queries.js';
import { findOrCreateUser } from '../../src/users/registration.js';
import type { ProfileChanges } from '../../src/users/schemas.js';
import { DEMO_ACCOUNTS } from './accounts.js';
import type { DemoCampaignKey } from './campaigns.js';

export const HISTORY_DAY_COUNT = 21;
const PLAYER_COUNT = 80;
const PLAY_DURATION_MS = 20 * SECOND_MS;

export interface DemoWorld {
  context: AppContext;
  campaigns: Record<DemoCampaignKey, Campaign>;
  ownerIdsByBrandId: Map<string, string>;
}

/** How often a player tries each campaign on one day. */
const DAILY_PLAY_PROBABILITIES: [DemoCampaignKey, number][] = [
  ['fortune', 0.15],
  ['survey', 0.07],
  ['watch', 0.02],
  ['ended', 0.03],
  ['quiz', 0.01],
  ['reveal', 0.012],
  ['tap', 0.015],
  ['social', 0.008],
];

async function createPlayer(
  context: AppContext,
  email: string,
  profile: ProfileChanges,
): Promise<SessionUser> {
  const { user } = await findOrCreateUser(
    context,
    { email, locale: 'en', country: 'TN' },
    context.clock.getNow(),
  );
  await updateProfile(context.pool, user.id, profile);
  return { ...user, emailHash: hashEmail(context.config.APP_SECRET, email) };
}

function createWinningAnswers({ random }: AppContext, campaign: Campaign): Answers {
  switch (campaign.format) {
    case 'quiz':
      return { choiceIndexes: campaign.config.questions.map(({ correctIndex }) => correctIndex) };
    case 'survey':
      return { choiceIndexes: [random.nextInteger(3), 2 + random.nextInteger(3), random.nextInteger(2)] };
    case 'watch':
      return { choiceIndexes: [0, 1] };
    case 'tap':
      return { tapCount: campaign.config.tapTarget ?? 0 };
    case 'social':
      return { code: campaign.config.secretCode };
    default:
      return {};
  }
}

async function playCampaign(context: AppContext, campaign: Campaign, user: SessionUser, startedAt: Date) {
  const { id: playId } = await startPlay(context, campaign.id, user, startedAt);
  const answers = createWinningAnswers(context, campaign);
  const { coupon } = await finishPlay(
    context,
    { playId, user, answers },
    addMilliseconds(startedAt, PLAY_DURATION_MS),
  );
  return coupon;
}

async function redeemAtAnyStore(
  { context, ownerIdsByBrandId }: DemoWorld,
  { brandId, storeIds }: Campaign,
  coupon: Coupon,
) {
  const storeId = storeIds[Math.floor(drawFraction(context.random) ** 2 * storeIds.length)] ?? '';
  const request = {
    storeId,
    staffId: ownerIdsByBrandId.get(brandId) ?? '',
    code: coupon.qrPayload,
    idempotencyKey: null,
  };
  await redeemCoupon(context, request, addMilliseconds(coupon.issuedAt, HOUR_MS / 2));
}

async function seedPlayerHistory(world: DemoWorld, playerIndex: number): Promise<void> {
  const { context, campaigns } = world;
  const user = await createPlayer(context, `member${playerIndex}@perkade.example`, {
    ageBand: (
      ['18-24', '25-34', '25-34', '18-24', '35-44', '25-34', '35-44', '18-24', '45-54', '55+'] as const
    )[playerIndex % 10],
    homeArea: ['La Marsa', 'Carthage', 'La Marsa', 'Tunis', 'La Marsa', 'Carthage', 'Tunis'][playerIndex % 7],
  });
  for (let daysAgo = HISTORY_DAY_COUNT - 1; daysAgo >= 0; daysAgo--) {
    const playedAt = addMilliseconds(
      context.clock.getNow(),
      -daysAgo * DAY_MS - HOUR_MS - playerIndex * 97 * SECOND_MS,
    );
    const growthFactor = 1.4 - (0.8 * daysAgo) / HISTORY_DAY_COUNT;
    for (const [key, probability] of DAILY_PLAY_PROBABILITIES) {
      if (drawFraction(context.random) >= probability * growthFactor) continue;
      const coupon = await playCampaign(context, campaigns[key], user, playedAt);
      if (coupon && drawFraction(context.random) < 0.42)
        await redeemAtAnyStore(world, campaigns[key], coupon);
    }
  }
}

/** Gives the demo buyer a coupon in every group of the wallet. No win is recent enough to leave a cooldown. */
async function seedDemoWallet(world: DemoWorld): Promise<void> {
  const { context, campaigns } = world;
  const now = context.clock.getNow();
  const buyer = await createPlayer(context, DEMO_ACCOUNTS.buyer, {
    displayName: 'Yasmine',
    handle: 'yasmine',
    homeArea: 'La Marsa',
    ageBand: '25-34',
  });
  const friend = await createPlayer(context, 'lina@perkade.example', { displayName: 'Lina', handle: 'lina' });
  const winningContext = {
    ...context,
    random: { nextInteger: (maximum: number) => (maximum > 1e6 ? 0 : context.random.nextInteger(maximum)) },
  };

  async function winCoupon(key: DemoCampaignKey, user: SessionUser, daysAgo: number): Promise<Coupon> {
    const coupon = await playCampaign(
      winningContext,
      campaigns[key],
      user,
      addMilliseconds(now, -daysAgo * DAY_MS),
    );
    if (!coupon) throw new Error(`Demo campaign ${key} issued no coupon.`);
    return coupon;
  }

  async function giveCoupon(coupon: Coupon, sender: SessionUser, recipient: string): Promise<void> {
    const request = { couponId: coupon.id, senderId: sender.id, recipient, idempotencyKey: null };
    await transferCoupon(context, request, addMilliseconds(coupon.issuedAt, HOUR_MS));
  }

  await winCoupon('tap', buyer, 18);
  // A redemption is a visit, and visited brands lead the feed.
  for (const key of ['quiz', 'reveal'] as const)
    await redeemAtAnyStore(world, campaigns[key], await winCoupon(key, buyer, 16));
  await winCoupon('fortune', buyer, 13.8);
  await winCoupon('quiz', buyer, 10);
  await winCoupon('social', buyer, 2);
  await redeemAtAnyStore(world, campaigns.survey, await winCoupon('survey', buyer, 5));
  await giveCoupon(await winCoupon('watch', buyer, 4), buyer, 'lina');
  await giveCoupon(await winCoupon('reveal', friend, 3), friend, 'yasmine');
}

export async function seedActivity(world: DemoWorld): Promise<void> {
  await seedDemoWallet(world);
  await Promise.all(
    Array.from({ length: PLAYER_COUNT }, (_, playerIndex) => seedPlayerHistory(world, playerIndex)),
  );
}

import type { z } from 'zod';
import type { CampaignDraftSchema } from '../../src/campaigns/schemas.js';
import type { DemoBrandKey } from './brands.js';

export interface DemoCampaign {
  brandKey: DemoBrandKey;
  /** Defaults to live. */
  status?: 'draft' | 'scheduled' | 'paused' | 'ended';
  hasArtwork?: boolean;
  /** Limits the campaign to one of the brand's stores. */
  storeIndex?: number;
  draft: z.input<typeof CampaignDraftSchema>;
}

export const DEMO_CAMPAIGNS = {
  fortune: {
    brandKey: 'jasmin',
    draft: {
      format: 'fortune',
      config: {},
      title: 'Spin for 25% off a cappuccino',
      body: 'One spin a day. Land on a prize and your next cappuccino costs a quarter less.',
      reward: { type: 'percent', percent: 25, itemName: 'Cappuccino' },
      winProbability: 0.5,
      stockTotal: 200,
    },
  },
  survey: {
    brandKey: 'jasmin',
    storeIndex: 1,
    hasArtwork: true,
    draft: {
      format: 'survey',
      title: 'Help us write the spring menu',
      body: 'Three quick questions, and a cookie for your trouble.',
      reward: { type: 'freeItem', itemName: 'Date cookie' },
      stockTotal: 250,
      config: {
        questions: [
          {
            kind: 'choice',
            text: 'When do you usually drop by?',
            choices: ['Morning', 'Afternoon', 'Evening'],
          },
          { kind: 'rating', text: 'How do you like our coffee?', choices: [] },
          { kind: 'choice', text: 'What should we add next?', choices: ['Brunch plates', 'Cold brew'] },
        ],
      },
    },
  },
  watch: {
    brandKey: 'kahwa',
    draft: {
      format: 'watch',
      title: 'From bean to cup',
      body: 'See how your espresso is made and answer two questions on the way.',
      reward: { type: 'freeItem', itemName: 'Espresso' },
      stockTotal: 120,
      config: {
        checkpoints: [
          { atSec: 4, text: 'Light roast or dark roast?', choices: ['Light', 'Dark'] },
          { atSec: 9, text: 'How do you take your coffee?', choices: ['Black', 'With milk', 'Over ice'] },
        ],
      },
    },
  },
  quiz: {
    brandKey: 'ble',
    hasArtwork: true,
    draft: {
      format: 'quiz',
      title: 'How well do you know our bakery?',
      body: 'Answer like a regular and the croissant is on us.',
      reward: { type: 'freeItem', itemName: 'Almond croissant' },
      stockTotal: 60,
      config: {
        questions: [
          {
            text: 'What fills our almond croissant?',
            choices: ['Frangipane', 'Custard', 'Apricot jam'],
            correctIndex: 0,
          },
          {
            text: 'When does the first batch go on sale?',
            choices: ['At 5', 'At 6', 'At 8'],
            correctIndex: 1,
          },
          {
            text: 'What makes our baguette rise?',
            choices: ['Baking soda', 'Steam alone', 'Sourdough'],
            correctIndex: 2,
          },
        ],
      },
    },
  },
  reveal: {
    brandKey: 'onyx',
    draft: {
      format: 'reveal',
      config: {},
      title: 'Scratch for 10 DT off a manicure',
      body: 'Every other card hides a treat for your hands.',
      reward: { type: 'amount', amountMinor: 10_000, itemName: 'Manicure', minimumSpendMinor: 40_000 },
      winProbability: 0.5,
      stockTotal: 30,
    },
  },
  tap: {
    brandKey: 'phare',
    draft: {
      format: 'tap',
      config: { tapTarget: 60 },
      durationSec: 30,
      title: 'Light the lighthouse',
      body: 'Sixty taps in thirty seconds take 15% off dinner.',
      reward: { type: 'percent', percent: 15, minimumSpendMinor: 50_000 },
      stockTotal: 80,
    },
  },
  social: {
    brandKey: 'zitoun',
    draft: {
      format: 'social',
      config: { secretCode: 'OLIVE', hint: 'It grows on the tree in our courtyard.' },
      title: 'Say the word, skip the wait',
      body: 'Find the secret word and the terrace is yours.',
      reward: { type: 'perk', description: 'Terrace table, no wait' },
      stockTotal: 40,
    },
  },
  puzzle: {
    brandKey: 'lin',
    hasArtwork: true,
    draft: {
      format: 'puzzle',
      config: {},
      durationSec: 90,
      title: 'Piece the collection together',
      body: 'Nine tiles stand between you and 20% off.',
      reward: { type: 'percent', percent: 20 },
      stockTotal: 50,
    },
  },
  market: {
    brandKey: 'panier',
    draft: {
      format: 'market',
      config: { itemCount: 4 },
      durationSec: 60,
      title: 'Stroll through the aisles',
      body: 'Open four products and take 5 DT off your basket.',
      reward: { type: 'amount', amountMinor: 5000, minimumSpendMinor: 30_000 },
      stockTotal: 150,
    },
  },
  scheduled: {
    brandKey: 'jasmin',
    status: 'scheduled',
    draft: {
      format: 'quiz',
      title: 'Know your beans',
      reward: { type: 'percent', percent: 30, itemName: 'Iced latte' },
      stockTotal: 80,
      config: {
        questions: [
          { text: 'What do we brew Turkish coffee on?', choices: ['Sand', 'Embers'], correctIndex: 0 },
        ],
      },
    },
  },
  paused: {
    brandKey: 'jasmin',
    status: 'paused',
    hasArtwork: true,
    draft: {
      format: 'puzzle',
      config: {},
      title: 'Brunch puzzle',
      reward: { type: 'freeItem', itemName: 'Fresh lemonade' },
      stockTotal: 40,
    },
  },
  ended: {
    brandKey: 'jasmin',
    status: 'ended',
    draft: {
      format: 'reveal',
      config: {},
      title: 'Opening week at Lac 2',
      reward: { type: 'amount', amountMinor: 2000 },
      winProbability: 0.6,
      stockTotal: 60,
    },
  },
  draft: {
    brandKey: 'jasmin',
    status: 'draft',
    draft: {
      format: 'tap',
      config: { tapTarget: 80 },
      title: 'Morning rush',
      reward: { type: 'percent', percent: 10 },
      stockTotal: 100,
    },
  },
} satisfies Record<string, DemoCampaign>;

export type DemoCampaignKey = keyof typeof DEMO_CAMPAIGNS;

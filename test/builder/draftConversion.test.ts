import { createDraft } from '../../src/utils/campaigns/createDraft';
import { createFormValues } from '../../src/utils/campaigns/createFormValues';
import {
  convertFieldProblem,
  findFirstField,
  findUnparsableFields,
} from '../../src/utils/campaigns/fieldProblems';
import { FORMATS } from '../../src/utils/campaigns/formats';
import {
  createDefaultValues,
  createQuestionValues,
  type CampaignFormValues,
} from '../../src/utils/campaigns/formValues';
import { createStore } from './fixtures';

const store = createStore();
const defaults = createDefaultValues([store]);

const createValues = (overrides: Partial<CampaignFormValues>, reward = {}): CampaignFormValues => ({
  ...defaults,
  reward: { ...defaults.reward, ...reward },
  ...overrides,
});

describe('createDefaultValues', () => {
  it('targets only the stores in the currency of the first', () => {
    const stores = [store, createStore({ id: 'paris', currency: 'EUR' }), createStore({ id: 'sfax' })];
    expect(createDefaultValues(stores).storeIds).toEqual([store.id, 'sfax']);
  });
});

describe('createDraft', () => {
  it.each([
    ['4,500', 4500],
    ['4.5', 4500],
    ['٢٫٠١', 2010],
  ])('reads the amount %s as %i minor units', (amount, amountMinor) => {
    expect(createDraft(createValues({}, { type: 'amount', amount }), store).reward).toMatchObject({
      amountMinor,
      percent: null,
    });
  });

  it.each([
    ['25', 0.25],
    ['0,7', 0.007],
    [' 100 % ', 1],
  ])('reads the odds "%s" as %d', (winPercent, probability) => {
    expect(createDraft(createValues({ winPercent }), store).winProbability).toBe(probability);
  });

  it('ignores typed odds in a format that always wins', () => {
    expect(createDraft(createValues({ format: 'survey', winPercent: '10' }), store).winProbability).toBe(1);
  });

  it('derives an empty title from the format and the reward', () => {
    const values = createValues({ format: 'reveal' }, { type: 'freeItem', itemName: 'Espresso' });
    expect(createDraft(values, store).title).toBe('Scratch to win: Espresso');
  });

  it('sends only the settings of the selected format', () => {
    expect(createDraft(createValues({ format: 'tap' }), store).config).toEqual({ tapTarget: 80 });
  });

  it('drops the choices of a rating question', () => {
    const questions = [
      createQuestionValues({ text: 'How was it?', kind: 'rating', choices: [{ text: 'Good' }] }),
    ];
    expect(createDraft(createValues({ format: 'survey', survey: { questions } }), store).config).toEqual({
      questions: [{ text: 'How was it?', kind: 'rating', choices: [] }],
    });
  });
});

describe('createFormValues', () => {
  it.each(FORMATS)('restores a %s draft without changing it', (format) => {
    const values = createValues(
      { format, title: 'Brunch', winPercent: '0.7' },
      { type: 'amount', amount: '2.5', minimumSpend: '20' },
    );
    const draft = createDraft(values, store);
    expect(createDraft(createFormValues(draft, defaults, store), store)).toEqual(draft);
  });

  it('leaves the title empty when it is the default, so that it follows the reward', () => {
    expect(createFormValues(createDraft(defaults, store), defaults, store).title).toBe('');
  });

  it('keeps an uploaded video when the draft has none', () => {
    const base = createValues({ watch: { videoUrl: '/media/a.mp4', checkpoints: [] } });
    expect(
      createFormValues({ format: 'watch', config: { videoUrl: null } }, base, store).watch.videoUrl,
    ).toBe('/media/a.mp4');
  });
});

describe('field problems', () => {
  it.each([
    [
      { field: 'config.questions.1.choices.0', code: 'duplicate' },
      { field: 'quiz.questions.1.choices.0.text', code: 'duplicate' },
    ],
    [
      { field: 'winProbability', code: 'too_large', limit: 1 },
      { field: 'winPercent', code: 'too_large', limit: 100 },
    ],
    [
      { field: 'reward.amountMinor', code: 'required' },
      { field: 'reward.amount', code: 'required' },
    ],
    [
      { field: 'storeIds', code: 'required' },
      { field: 'storeIds', code: 'store_required' },
    ],
  ] as const)('restates %j in the terms of the form', (problem, expected) => {
    expect(convertFieldProblem(problem, 'quiz')).toEqual(expected);
  });

  it('reports a minimum spend that is not a price', () => {
    const values = createValues({}, { minimumSpend: 'ten' });
    expect(findUnparsableFields(values, createDraft(values, store))).toEqual([
      { field: 'reward.minimumSpend', code: 'invalid' },
    ]);
  });

  it('orders fields as the screens do', () => {
    expect(findFirstField(['durationSec', 'endAt', 'quiz.questions.0.text', 'stockTotal'])).toBe(
      'stockTotal',
    );
  });
});

import type { RewardInput } from '../campaigns/reward.js';
import type { Format } from '../formats/formats.js';
import type { DraftWriter } from './draft-writer.js';
import type { DraftItem } from './queries.js';

const EMPTY_REWARD = {
  percent: null,
  amountMinor: null,
  itemName: null,
  description: null,
  minimumSpendMinor: null,
};

/** Only the cheapest third of a catalogue is given away; dearer items get a discount. */
function isAffordableGift(item: DraftItem, items: DraftItem[]): boolean {
  return items.filter(({ priceMinor }) => priceMinor > item.priceMinor).length >= (items.length * 2) / 3;
}

function chooseReward({ brand, phrases, random, formatPrice }: DraftWriter, item: DraftItem | undefined) {
  if (!item) {
    const percent = 10 + 5 * random.nextInteger(3);
    const reward: RewardInput = { ...EMPTY_REWARD, type: 'percent', percent };
    return { reward, summary: phrases.percentOffPurchase(percent), detail: phrases.validAt(brand.name) };
  }
  const usualPrice = formatPrice(item.priceMinor);
  if (isAffordableGift(item, brand.items)) {
    const reward: RewardInput = { ...EMPTY_REWARD, type: 'freeItem', itemName: item.name };
    return {
      reward,
      summary: phrases.freeItem(item.name),
      detail: phrases.usualPrice(brand.name, item.name, usualPrice),
    };
  }
  const percent = 15 + 5 * random.nextInteger(4);
  const reward: RewardInput = { ...EMPTY_REWARD, type: 'percent', percent, itemName: item.name };
  return {
    reward,
    summary: phrases.percentOffItem(percent, item.name),
    detail: phrases.usualPrice(brand.name, item.name, usualPrice),
  };
}

/** Chooses a reward on one of the brand's items, and writes the title and body that announce it. */
export function writeRewardCopy(writer: DraftWriter, format: Format) {
  const [item] = writer.pickDistinct(writer.brand.items, 1, ({ name }) => name);
  const { reward, summary, detail } = chooseReward(writer, item);
  const { hooks, instructions } = writer.phrases.formats[format];
  const hook = hooks[writer.brand.generatedDraftCount % hooks.length] ?? '';
  return {
    item,
    reward,
    title: writer.phrases.title(hook, summary),
    body: writer.joinSentences(instructions, detail),
  };
}

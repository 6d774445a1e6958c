import path from 'node:path';
import type { FormatName } from '../../src/themes/formats';
import type { TestUser } from './api';
import type { App } from './app';

type Phone = Pick<App, 'page' | 't' | 'pressButton'>;

export const VIDEO_PATH = path.resolve(__dirname, '../../server/dev/seed/demo-video.mp4');

const STEPS = ['format', 'reward', 'content', 'review'] as const;

export async function addCatalogueItems(owner: TestUser, storeId: string) {
  for (const [index, name] of ['Espresso', 'Mint tea', 'Croissant', 'Lemonade'].entries()) {
    await owner.post(`/stores/${storeId}/items`, { name, priceMinor: 2500 + 500 * index });
  }
}

/** From the Campaigns tab: starts a new campaign in `format`. */
export async function openBuilder({ page, t, pressButton }: Phone, format: FormatName = 'fortune') {
  await pressButton(t('campaigns:create'));
  await page.getByRole('radio', { name: t(`ui:formats.${format}`), exact: true }).click();
}

export function getStepTab({ page, t }: Phone, step: (typeof STEPS)[number]) {
  const name = t('builder:stepLabel', { number: STEPS.indexOf(step) + 1, name: t(`builder:steps.${step}`) });
  return page.getByRole('tab', { name });
}

export function openBuilderStep(phone: Phone, step: (typeof STEPS)[number]) {
  return getStepTab(phone, step).click();
}

/** `labelKey` is a key of the builder namespace. */
export function getBuilderField({ page, t }: Phone, labelKey: string, values?: Record<string, number>) {
  return page.getByRole('textbox', { name: t(`builder:${labelKey}`, values), exact: true });
}

/** From any step: publishes and waits for the celebration. */
export async function publishDraft(phone: Phone, headingKey: 'live' | 'scheduled' = 'live') {
  await openBuilderStep(phone, 'review');
  await phone.pressButton(phone.t('builder:publish'));
  await phone.page.getByRole('heading', { name: phone.t(`builder:published.${headingKey}`) }).waitFor();
}

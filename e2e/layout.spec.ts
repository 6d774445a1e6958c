import { createUser, expect, test } from './support';

const SMALL_VIEWPORT = { width: 320, height: 568 };

for (const language of ['de', 'ar'] as const) {
  test(`a selected chip scrolls into view in ${language}`, async ({ openApp }) => {
    const app = await openApp({ user: await createUser(), language, viewport: SMALL_VIEWPORT });
    const lastChip = app.page.getByRole('radio', { name: app.t('categories.retail') });

    // Playwright's own click would scroll the chip into view.
    await lastChip.dispatchEvent('click');

    await expect(lastChip).toBeInViewport({ ratio: 1 });
  });
}

import { fireEventAsync, screen } from '@testing-library/react-native';
import { CampaignBuilderScreen } from '../../src/screens/campaigns/CampaignBuilderScreen';
import { renderScreen } from '../support';
import type { FakeRequest, FakeRoutes } from '../support/fakeApi';
import { createPartner } from './fixtures';

export const CREATE_ROUTE = 'POST /brands/{id}/campaigns';
export const REPLACE_ROUTE = 'PUT /campaigns/{id}';
export const PUBLISH_ROUTE = 'POST /campaigns/{id}/publish';

export const echoDraft = ({ body }: FakeRequest) => ({
  ...(body as object),
  id: 'campaign-1',
  status: 'draft',
});

export async function renderBuilder(routes: FakeRoutes = {}, partner = createPartner()) {
  const rendered = await renderScreen(CampaignBuilderScreen, {
    partner,
    routes: {
      [CREATE_ROUTE]: echoDraft,
      [REPLACE_ROUTE]: echoDraft,
      'GET /stores/{id}/items': { items: [{ id: 'item-1', name: 'Mint tea' }], nextCursor: null },
      ...routes,
    },
  });
  const getSavedDraft = () =>
    rendered.api.requests.findLast(({ route }) => route === CREATE_ROUTE || route === REPLACE_ROUTE)?.body;
  return { ...rendered, getSavedDraft };
}

export function pressControl(role: 'button' | 'radio' | 'checkbox' | 'tab', name: string | RegExp) {
  return fireEventAsync.press(screen.getByRole(role, { name }));
}

export function openStep(name: 'Format' | 'Reward' | 'Content' | 'Review') {
  return pressControl('tab', new RegExp(name));
}

export function typeText(label: string, text: string) {
  return fireEventAsync.changeText(screen.getByLabelText(label), text);
}

import { screen } from '@testing-library/react-native';
import { CampaignSummary } from '../../src/components/campaigns/CampaignSummary';
import { createPartner, createStore } from '../builder/fixtures';
import { renderComponent } from '../support';

function renderSummary(storeNames: string[], hasEndDate = true) {
  const stores = storeNames.map((name) => createStore({ id: name, name }));
  const campaign = {
    format: 'fortune' as const,
    config: {},
    storeIds: storeNames,
    endAt: '2040-04-10T12:00:00.000Z',
  };
  return renderComponent(<CampaignSummary campaign={campaign} hasEndDate={hasEndDate} />, {
    partner: createPartner(stores),
  });
}

it('names up to three stores', async () => {
  await renderSummary(['La Marsa', 'Lac 2', 'Carthage']);
  expect(screen.getByText(/La Marsa.*Lac 2.*Carthage/)).toBeOnTheScreen();
});

it('counts more than three stores', async () => {
  await renderSummary(['La Marsa', 'Lac 2', 'Carthage', 'Bardo']);
  expect(screen.getByText('4 stores')).toBeOnTheScreen();
});

it('shows the end date', async () => {
  await renderSummary(['La Marsa']);
  expect(screen.getByText(/^Until .* Apr 2040/)).toBeOnTheScreen();
});

it('omits an end date that no longer applies', async () => {
  await renderSummary(['La Marsa'], false);
  expect(screen.queryByText(/^Until/)).toBeNull();
});

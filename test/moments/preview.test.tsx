import { fireEvent, screen } from '@testing-library/react-native';
import { MomentPreviewScreen } from '../../src/screens/moments/MomentPreviewScreen';
import { createOffer } from '../feed/fixtures';
import { renderScreen } from '../support';
import { pressButton } from './renderMoment';

async function submitPreviewCode(outcome: object) {
  const { api } = await renderScreen(MomentPreviewScreen, {
    params: { campaignId: 'campaign-1' },
    routes: {
      'POST /campaigns/{id}/previews': {
        offer: createOffer({ format: 'social', status: 'draft' }),
        challenge: { format: 'social', hint: '', linkUrl: null },
      },
      'POST /campaigns/{id}/previews/finish': outcome,
    },
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Start' }));
  fireEvent.changeText(await screen.findByLabelText('Secret code'), 'OLIVE');
  pressButton('Unlock');
  return api;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('wins a draft through the preview routes only', async () => {
  const api = await submitPreviewCode({ result: 'won', lossReason: null });
  await screen.findByRole('heading', { name: 'Won' });
  expect(api.requests.filter((request) => request.path.includes('plays'))).toEqual([]);
});

it('counts the tries at a secret code as a real play does', async () => {
  await submitPreviewCode({ result: 'lost', lossReason: 'wrong_code' });
  expect(await screen.findByText('2 tries left')).toBeOnTheScreen();
});

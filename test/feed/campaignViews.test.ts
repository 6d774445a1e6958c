import { createViewReporter } from '../../src/services/campaignViews';
import { createProblem, installFakeApi } from '../support';

beforeEach(() => jest.useFakeTimers());

async function reportTwice(response: object | null) {
  const api = installFakeApi({ 'POST /campaign-views': response });
  const reportViews = createViewReporter();
  reportViews(['a']);
  reportViews(['a', 'b']);
  await jest.runAllTimersAsync();
  reportViews(['a']);
  await jest.runAllTimersAsync();
  return api.requests.map((request) => request.body);
}

it('sends each seen campaign once, in one batch', async () => {
  expect(await reportTwice(null)).toEqual([{ campaignIds: ['a', 'b'] }]);
});

it('reports a campaign again after its batch failed', async () => {
  expect(await reportTwice(createProblem(500, 'internal_error'))).toEqual([
    { campaignIds: ['a', 'b'] },
    { campaignIds: ['a'] },
  ]);
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ErrorBoundary } from '../../src/components/ErrorBoundary';
import { AppText } from '../../src/components/ui';
import { DeleteAccountScreen } from '../../src/screens/profile/DeleteAccountScreen';
import { EditProfileScreen } from '../../src/screens/profile/EditProfileScreen';
import { ProfileScreen } from '../../src/screens/profile/ProfileScreen';
import { ReportCampaignScreen } from '../../src/screens/profile/ReportCampaignScreen';
import { createProblem, renderComponent, renderScreen, TEST_USER } from '../support';

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

afterEach(() => jest.restoreAllMocks());

describe('editing the profile', () => {
  test('shows a taken handle beside the field and keeps the input', async () => {
    const problem = createProblem(422, 'validation_failed', { errors: [{ field: 'handle', code: 'taken' }] });
    await renderScreen(EditProfileScreen, { routes: { 'PATCH /me': problem } });
    fireEvent.changeText(screen.getByLabelText('Handle'), 'nour');
    await pressButton('Save');
    expect(await screen.findByText('Already taken. Try another.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('nour')).toBeOnTheScreen();
  });

  test('asks before discarding typed text', async () => {
    await renderScreen(EditProfileScreen);
    fireEvent.changeText(screen.getByLabelText('Name'), 'Amira B.');
    await pressButton('Back');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('closes without a question after saving', async () => {
    const { navigation } = await renderScreen(EditProfileScreen, { routes: { 'PATCH /me': TEST_USER } });
    fireEvent.changeText(screen.getByLabelText('Name'), 'Amira B.');
    await pressButton('Save');
    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Previous'));
  });
});

test('shares the export as one JSON file', async () => {
  const accountData = { profile: TEST_USER, records: {} };
  const { device } = await renderScreen(ProfileScreen, { routes: { 'GET /me/export': accountData } });
  await pressButton(/Export my data/);
  await waitFor(() =>
    expect(device.documents.shareTextFile).toHaveBeenCalledWith({
      text: JSON.stringify(accountData, null, 2),
      fileName: 'perkade-amira.json',
      mimeType: 'application/json',
    }),
  );
});

describe('deleting the account', () => {
  function renderDeletion(brand) {
    const preview = {
      activeCouponCount: 0,
      brand: { name: 'Café Jasmin', customerCouponCount: 12, unpaidTotals: [], ...brand },
    };
    return renderScreen(DeleteAccountScreen, { routes: { 'GET /me/deletion-preview': preview } });
  }

  test('asks a second time and counts the voided coupons', async () => {
    const { api } = await renderDeletion({});
    await pressButton('Delete my account');
    expect(screen.getByText('Customers’ coupons that will be voided: 12')).toBeOnTheScreen();
    expect(api.getRequests('DELETE /me')).toEqual([]);
  });

  test('offers Billing in place of deletion while charges are unpaid', async () => {
    await renderDeletion({ unpaidTotals: [{ amountMinor: 1500, currency: 'TND', exponent: 3 }] });
    expect(await screen.findByRole('button', { name: 'Open Billing' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete my account' })).toBeNull();
  });
});

test('requires a reason for a report', async () => {
  await renderScreen(ReportCampaignScreen, {
    params: { campaignId: 'c1', brandId: 'b1', brandName: 'Café Jasmin' },
  });
  await pressButton('Send report');
  expect(await screen.findByText('Choose a reason')).toBeOnTheScreen();
});

test('recovers from a render error on retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const getText = jest.fn((): string => {
    throw new Error('Render failed.');
  });
  const Child = () => <AppText>{getText()}</AppText>;
  await renderComponent(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
  getText.mockReturnValue('Recovered');
  await pressButton('Retry');
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ReminderPrompt } from '../../src/components/notices/ReminderPrompt';
import { renderInProviders } from '../support';
import { createFakeNotifications } from '../support/fakeDevice';

// A new install is `undetermined` on iOS and `denied` on Android 13 and later.
test.each(['undetermined', 'denied'] as const)('the permission is offered while it is %s', async (status) => {
  const notifications = createFakeNotifications(status, 'granted');
  await renderInProviders(<ReminderPrompt />, { device: { notifications } });

  fireEvent.press(await screen.findByRole('button', { name: 'Remind me before they expire' }));

  await waitFor(() => expect(screen.queryByRole('button')).toBeNull());
});

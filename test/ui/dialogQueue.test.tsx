import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Dialog } from '../../src/components/ui';
import { renderComponent } from '../support';

function SiblingDialogs() {
  const [isFirstVisible, setIsFirstVisible] = useState(true);
  return (
    <>
      <Dialog visible={isFirstVisible} title="First" onClose={() => setIsFirstVisible(false)} />
      <Dialog visible title="Second" onClose={jest.fn()} />
    </>
  );
}

const getTitles = () => screen.getAllByText(/First|Second/, { includeHiddenElements: true });

test('presents one of two sibling dialogs on iOS, and both on Android', async () => {
  await renderComponent(<SiblingDialogs />);
  expect(getTitles()).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
});

test('presents the second sibling when the first closes', async () => {
  await renderComponent(<SiblingDialogs />);
  fireEvent.press(screen.getAllByLabelText('Close', { includeHiddenElements: true })[0]);
  expect(getTitles()).toHaveLength(1);
  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('presents a nested dialog on top of its parent', async () => {
  await renderComponent(
    <Dialog visible title="First" onClose={jest.fn()}>
      <Dialog visible title="Second" onClose={jest.fn()} />
    </Dialog>,
  );
  expect(getTitles()).toHaveLength(2);
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { toast } from 'sonner-native';
import { AppText, Dialog, Stepper, TextField } from '../../src/components/ui';
import { renderInProviders } from '../support';

const isIos = Platform.OS === 'ios';
const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
const getTextStyle = (text: string) => StyleSheet.flatten(screen.getByText(text).props.style);

beforeEach(() => announce.mockClear());

describe('AppText', () => {
  it('leaves room for the accent of a capital', async () => {
    const [accentHeightRatio, ascentRatio, descentRatio] = [1.1, 1.176, 0.329];
    await renderInProviders(
      <AppText variant="title" size={100}>
        Café
      </AppText>,
    );
    const { lineHeight, paddingTop = 0 } = getTextStyle('Café');
    // iOS keeps the whole descent; Android divides the missing height between both edges.
    const baselineOffset = isIos
      ? lineHeight - 100 * descentRatio
      : (lineHeight + 100 * (ascentRatio - descentRatio)) / 2;
    expect(paddingTop + baselineOffset).toBeGreaterThanOrEqual(100 * accentHeightRatio);
  });

  it('sets no line height on text that shrinks', async () => {
    await renderInProviders(<AppText shrinksToFit>Wallet</AppText>);
    expect(getTextStyle('Wallet').lineHeight).toBeUndefined();
  });

  it('keeps a numeral left-to-right and at the start edge in Arabic', async () => {
    await renderInProviders(<AppText variant="numeral">/ 40</AppText>, { language: 'ar' });
    expect(getTextStyle('/ 40')).toMatchObject(
      isIos ? { writingDirection: 'ltr', textAlign: 'left' } : { direction: 'ltr', textAlign: 'right' },
    );
  });
});

it('TextField keeps groups of digits left-to-right in Arabic', async () => {
  await renderInProviders(<TextField label="Card" keyboardType="number-pad" value="4242 1881" />, {
    language: 'ar',
  });
  expect(screen.getByLabelText('Card')).toHaveStyle({
    direction: 'ltr',
    writingDirection: 'ltr',
    textAlign: 'right',
  });
});

describe('a screen reader', () => {
  it('hears a toast, which is announced on iOS and is a live region on Android', async () => {
    await renderInProviders(<AppText>Screen</AppText>);
    await act(async () => void toast.success('Saved'));
    expect(announce.mock.calls).toEqual(isIos ? [['Saved']] : []);
    await act(async () => void toast.dismiss());
  });

  it('hears the new value of a Stepper', async () => {
    await renderInProviders(<Stepper label="quantity" value={2} onChange={jest.fn()} />);
    fireEvent.press(screen.getByRole('button', { name: 'Increase quantity' }));
    expect(announce).toHaveBeenCalledWith('3');
  });

  it('closes a Dialog with the escape gesture', async () => {
    const onClose = jest.fn();
    await renderInProviders(<Dialog visible title="Language" onClose={onClose} />);
    fireEvent(screen.getByText('Language'), 'accessibilityEscape');
    expect(onClose).toHaveBeenCalled();
  });
});

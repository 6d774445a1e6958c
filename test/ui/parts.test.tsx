import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Dimensions } from 'react-native';
import {
  AppText,
  Banner,
  BrandLogo,
  Button,
  Chip,
  CodeInput,
  Numeral,
  Panel,
  QueryBoundary,
  Select,
  Shape,
  Slider,
  Stepper,
} from '../../src/components/ui';
import { renderInProviders } from '../support';

describe('AppText', () => {
  it.each([
    ['Café Jasmin', 'BebasNeue_400Regular'],
    ['Кофейня', 'Oswald_700Bold'],
    ['مقهى الياسمين', 'Cairo_800ExtraBold'],
  ])('sets "%s" in %s in the English interface', async (text, fontFamily) => {
    await renderInProviders(<AppText variant="heading">{text}</AppText>);
    expect(screen.getByText(text)).toHaveStyle({ fontFamily });
  });

  it.each(['Подарок от ليلى بن علي', 'ليلى بن علي 送你一张优惠券'])(
    'sets the Arabic name in "%s" in Cairo',
    async (text) => {
      await renderInProviders(<AppText>{text}</AppText>);
      expect(screen.getByText('ليلى بن علي')).toHaveStyle({ fontFamily: 'Cairo_500Medium' });
    },
  );

  it('keeps the Russian font around an Arabic name', async () => {
    await renderInProviders(<AppText variant="heading">Подарок от ليلى</AppText>);
    expect(screen.getByText('Подарок от ليلى')).toHaveStyle({ fontFamily: 'Oswald_700Bold' });
  });

  it('balances the lines of centred text', async () => {
    await renderInProviders(<AppText align="center">Try again.</AppText>);
    expect(screen.getByText('Try again.').props).toMatchObject({
      textBreakStrategy: 'balanced',
      lineBreakStrategyIOS: 'standard',
    });
  });

  it('never sets text below 12 px', async () => {
    await renderInProviders(<AppText size={9}>Small</AppText>);
    expect(screen.getByText('Small')).toHaveStyle({ fontSize: 12 });
  });
});

it.each([
  [8, '08'],
  [0, '00'],
  [142, '142'],
])('Numeral shows %i as %s', async (value, text) => {
  await renderInProviders(<Numeral value={value} />);
  expect(screen.getByText(text)).toBeOnTheScreen();
});

describe('Banner on a 320 px screen', () => {
  const initialWindow = Dimensions.get('window');
  beforeAll(() => Dimensions.set({ window: { ...initialWindow, width: 320, fontScale: 1 } }));
  afterAll(() => Dimensions.set({ window: initialWindow }));
  const action = { label: 'Erneut versuchen', onPress: jest.fn() };

  it('shares the row between a short message and its action', async () => {
    await renderInProviders(<Banner message="Offline" action={action} />);
    expect(screen.getByText('Offline')).toHaveStyle({ flex: 1 });
  });

  it('moves the action below a long message', async () => {
    const message = 'Perkade ist nicht erreichbar. Prüfe deine Verbindung und versuch es erneut.';
    await renderInProviders(<Banner message={message} action={action} />);
    expect(screen.getByText(message)).not.toHaveStyle({ flex: 1 });
  });
});

it('an unselected Chip differs in fill from the Panel behind it', async () => {
  await renderInProviders(
    <Panel>
      <Chip label="Rating" isSelected={false} onPress={jest.fn()} />
    </Panel>,
  );
  expect(screen.UNSAFE_getAllByType(Shape).map((shape) => shape.props.fill)).toEqual([
    'surface',
    'surfaceRaised',
  ]);
});

it('BrandLogo shows the initials when its image cannot load', async () => {
  await renderInProviders(<BrandLogo name="Café Jasmin" logoUrl="/media/logo.webp" />);
  fireEvent(screen.UNSAFE_getByType(Image), 'error');
  expect(screen.getByText('CJ', { includeHiddenElements: true })).toBeTruthy();
});

it('Button ignores presses while it is loading', async () => {
  const onPress = jest.fn();
  await renderInProviders(<Button label="Save" isLoading onPress={onPress} />);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(onPress).not.toHaveBeenCalled();
});

it.each(['٠٤٨٢١٣', ' 048 213 '])('CodeInput completes "%s" as 048213', async (text) => {
  const onComplete = jest.fn();
  await renderInProviders(
    <CodeInput label="Code" value="" onChangeText={jest.fn()} onComplete={onComplete} />,
  );
  fireEvent.changeText(screen.getByLabelText('Code'), text);
  expect(onComplete).toHaveBeenCalledWith('048213');
});

it('Select finds an option without its accent', async () => {
  const options = ['Égypte', ...'ABCDFHIJK'].map((label) => ({ value: label, label }));
  await renderInProviders(<Select label="Country" options={options} value={null} onChange={jest.fn()} />);
  fireEvent.press(screen.getByRole('button', { name: 'Country: Choose' }));
  fireEvent.changeText(screen.getByLabelText('Search'), 'egy');
  expect(screen.getAllByRole('radio')).toHaveLength(1);
});

it('Slider steps without floating-point noise for a screen reader', async () => {
  const onChange = jest.fn();
  await renderInProviders(
    <Slider label="Odds" value={0.2} valueText="20%" min={0} max={1} step={0.1} onChange={onChange} />,
  );
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(onChange).toHaveBeenCalledWith(0.3);
});

it('Stepper stops at its maximum', async () => {
  await renderInProviders(<Stepper label="quantity" value={5} max={5} onChange={jest.fn()} />);
  expect(screen.getByRole('button', { name: 'Increase quantity' })).toBeDisabled();
});

describe('QueryBoundary', () => {
  const error = new Error('The request failed.');

  it.each([
    ['the skeleton before data arrives', {}, true, 'Skeleton'],
    ['the error state when there is no data', { error }, true, 'That didn’t load'],
    ['the offline state when there is no data', { error }, false, 'You’re offline'],
    ['the data after a failed refresh', { data: 'Data', error }, true, 'Data'],
    ['a banner after a failed refresh', { data: 'Data', error }, true, /Couldn’t refresh/],
  ])('shows %s', async (_name, state, isOnline, expectedText) => {
    const query = {
      data: undefined,
      error: null,
      isFetching: false,
      dataUpdatedAt: 0,
      refetch: jest.fn(),
      ...state,
    };
    await renderInProviders(
      <QueryBoundary query={query} skeleton={<AppText>Skeleton</AppText>}>
        {(data) => <AppText>{data}</AppText>}
      </QueryBoundary>,
      { isOnline },
    );
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

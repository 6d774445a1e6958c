import { renderHook } from '@testing-library/react-native';
import { useWheelSpin } from '../../src/components/moments/parts/useWheelSpin';
import { createWedges } from '../../src/utils/wheel';
import { advanceTime } from './renderMoment';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('stops the wheel between two wedges when the request ends without an outcome', async () => {
  const options = { wedges: createWedges(0.5), outcome: undefined, onRest: jest.fn() };
  const { result, rerender } = renderHook((isWaiting: boolean) => useWheelSpin({ ...options, isWaiting }), {
    initialProps: true,
  });
  await advanceTime(200);
  rerender(false);
  await advanceTime(1000);
  expect(result.current.get()).toBe(360);
});

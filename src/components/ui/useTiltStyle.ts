import { useDirection } from '../../hooks/useDirection';

/** Returns the style that rotates a shape by `degrees`, in the opposite sense in a right-to-left layout. */
export function useTiltStyle(degrees: number) {
  return { transform: [{ rotate: `${useDirection() === 'rtl' ? -degrees : degrees}deg` }] };
}

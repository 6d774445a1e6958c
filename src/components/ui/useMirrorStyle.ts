import { useDirection } from '../../hooks/useDirection';

const MIRROR_STYLE = { transform: [{ scaleX: -1 }] };

/** Returns the style that flips a drawing horizontally in a right-to-left layout. */
export function useMirrorStyle() {
  return useDirection() === 'rtl' ? MIRROR_STYLE : undefined;
}

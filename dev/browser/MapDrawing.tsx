import { useId } from 'react';
import { useTheme } from '../../src/context/ThemeContext';

const TILE_SIZE = 420;

/** An invented, repeating street plan around `origin`. */
export function MapDrawing({ origin }: { origin: { x: number; y: number } }) {
  const { colors } = useTheme();
  const patternId = useId();
  return (
    <svg width="100%" height="100%" aria-hidden style={{ position: 'absolute' }}>
      <pattern
        id={patternId}
        width={TILE_SIZE}
        height={TILE_SIZE}
        patternUnits="userSpaceOnUse"
        patternTransform={`translate(${origin.x} ${origin.y}) rotate(-17) translate(-190 -230)`}
      >
        <rect width={TILE_SIZE} height={TILE_SIZE} fill={colors.surface} />
        <path
          d="M48 168h74v52H48zM276 282h62v66h-62zM214 44h56v44h-56z"
          fill={colors.success}
          opacity={0.13}
        />
        <path
          d="M44 0v420M126 0v420M210 0v420M272 0v420M342 0v420M384 40v240M84 222v198M168 0v164M0 40h420M0 92h420M0 164h420M0 224h420M0 278h420M0 352h420M126 316h146M0 388h210M210 128h210"
          stroke={colors.surfaceRaised}
          strokeWidth={4}
        />
        <path
          d="M0 330c70 0 90 52 170 52s150-52 250-52"
          fill="none"
          stroke={colors.secondary}
          strokeWidth={26}
          opacity={0.45}
        />
        <g fill="none" stroke={colors.outline} opacity={0.45}>
          <path d="M0 164h420M210 0v420" strokeWidth={7} />
          <path d="M0 92l126 72 216 114 78-186" strokeWidth={4} />
        </g>
        <circle
          cx={210}
          cy={164}
          r={13}
          fill={colors.surface}
          stroke={colors.outline}
          strokeWidth={5}
          strokeOpacity={0.6}
        />
      </pattern>
      <rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </svg>
  );
}

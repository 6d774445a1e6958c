import { Children, isValidElement, type ReactNode } from 'react';
import { Platform, Text, type TextProps, type TextStyle } from 'react-native';
import { useThemeColor } from '../../context/ThemeContext';
import { useDirection } from '../../hooks/useDirection';
import {
  getFontStyle,
  getLineOverflow,
  hasEmbeddedArabic,
  splitArabicRuns,
  type FontRole,
  type ThemeColor,
} from '../../themes';
import { needsRightToLeftMark } from '../../utils/text';

type Alignment = 'start' | 'center' | 'end';

export interface AppTextProps extends TextProps {
  variant?: FontRole;
  /** Nominal size for Latin text; other scripts are scaled to look as large. */
  size?: number;
  color?: ThemeColor;
  align?: Alignment;
  /** Keeps the text on one line and shrinks it to the available width. */
  shrinksToFit?: boolean;
  /** Turns off the variant's upper case, for handles and email addresses. */
  preservesCase?: boolean;
}

const RIGHT_TO_LEFT_MARK = '\u200f';

// Display type is already large, so it follows the system's text size less far than body text.
const MAX_FONT_SCALE: Record<FontRole, number> = {
  title: 1.2,
  heading: 1.35,
  label: 1.5,
  body: 2,
  bodyBold: 2,
  numeral: 1.15,
};

function extractText(node: ReactNode): string {
  return Children.toArray(node)
    .map((child) =>
      isValidElement<{ children?: ReactNode }>(child) ? extractText(child.props.children) : child,
    )
    .join('');
}

function applyArabicFont(children: ReactNode, variant: FontRole, size: number | undefined): ReactNode {
  function renderRun(run: string, index: number) {
    if (index % 2 === 0) return run;
    const { fontFamily, fontSize } = getFontStyle(variant, run, size);
    return (
      <Text key={index} style={{ fontFamily, fontSize, fontWeight: 'normal', letterSpacing: 0 }}>
        {run}
      </Text>
    );
  }
  return Children.map(children, (child) =>
    typeof child === 'string' ? splitArabicRuns(child).map(renderRun) : child,
  );
}

/** iOS and Android swap 'left' and 'right' inside a right-to-left view; a browser does not. */
export function getAlignmentStyle(align: Alignment, isRightToLeft: boolean, isNumeric = false): TextStyle {
  // Android ignores `writingDirection`, and orders text that has no letters by the direction of its view.
  const hasLeftToRightView = isRightToLeft && isNumeric && Platform.OS === 'android';
  const needsSwap = hasLeftToRightView || (isRightToLeft && Platform.OS === 'web');
  const side = (align === 'start') === needsSwap ? 'right' : 'left';
  return { textAlign: align === 'center' ? 'center' : side, ...(hasLeftToRightView && { direction: 'ltr' }) };
}

/** Centres the glyphs in their line without changing the height that the text takes in the layout. */
function getLineStyle(overflow: number, shrinksToFit: boolean): TextStyle | undefined {
  // A fixed line height does not shrink, so a frame that is rounded below it would get the smallest font.
  if (shrinksToFit) return { lineHeight: undefined, marginVertical: -overflow };
  // iOS takes all of the overflow from the top of the line, which cuts off the accents of capitals.
  if (Platform.OS === 'ios' && overflow > 0) return { paddingTop: overflow, marginBottom: -overflow };
  return undefined;
}

export function AppText({
  variant = 'body',
  size,
  color = 'text',
  align = 'start',
  shrinksToFit = false,
  preservesCase = false,
  style,
  children,
  ...textProps
}: AppTextProps) {
  const isRightToLeft = useDirection() === 'rtl';
  const resolvedColor = useThemeColor(color);
  const text = extractText(children);
  const fontStyle = getFontStyle(variant, text, size);
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE[variant]}
      // These strategies keep a single word off the last line.
      lineBreakStrategyIOS="standard"
      textBreakStrategy={align === 'center' ? 'balanced' : 'highQuality'}
      {...(shrinksToFit && { numberOfLines: 1, adjustsFontSizeToFit: true, minimumFontScale: 0.6 })}
      {...textProps}
      style={[
        fontStyle,
        getLineStyle(getLineOverflow(fontStyle), shrinksToFit),
        getAlignmentStyle(align, isRightToLeft, fontStyle.writingDirection === 'ltr'),
        { color: resolvedColor, includeFontPadding: false },
        preservesCase && { textTransform: 'none' },
        style,
      ]}
    >
      {isRightToLeft && needsRightToLeftMark(text) && RIGHT_TO_LEFT_MARK}
      {hasEmbeddedArabic(text) ? applyArabicFont(children, variant, size) : children}
    </Text>
  );
}

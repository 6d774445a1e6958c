import { Children, isValidElement, type ReactNode } from 'react';
import { Platform, Text, type TextProps, type TextStyle } from 'react-native';
import { useThemeColor } from '../../context/ThemeContext';
import { useDirection } from '../../hooks/useDirection';
import { getFontStyle, type FontRole, type ThemeColor } from '../../themes';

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

/** iOS and Android swap 'left' and 'right' inside a right-to-left view; a browser does not. */
function getTextAlign(align: Alignment, isRightToLeft: boolean): TextStyle['textAlign'] {
  if (align === 'center') return 'center';
  const needsSwap = isRightToLeft && Platform.OS === 'web';
  return (align === 'start') === needsSwap ? 'right' : 'left';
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
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE[variant]}
      {...(shrinksToFit && { numberOfLines: 1, adjustsFontSizeToFit: true, minimumFontScale: 0.6 })}
      {...textProps}
      style={[
        getFontStyle(variant, extractText(children), size),
        { color: resolvedColor, textAlign: getTextAlign(align, isRightToLeft), includeFontPadding: false },
        preservesCase && { textTransform: 'none' },
        style,
      ]}
    >
      {children}
    </Text>
  );
}

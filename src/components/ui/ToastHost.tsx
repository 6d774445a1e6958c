import { isValidElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Toaster } from 'sonner-native';
import { useTheme } from '../../context/ThemeContext';
import { useDirection } from '../../hooks/useDirection';
import { getFontStyle, MIN_TOUCH_SIZE, spacing } from '../../themes';
import { getAlignmentStyle } from './AppText';
import { Icon } from './Icon';
import { HEADER_HEIGHT } from './ScreenHeader';
import { useAnnouncement } from './useAnnouncement';
import { useTopClearance } from './useTopClearance';

/** A toast is a live region, which only Android reads aloud. */
function AnnouncedToast({ children }: { children: ReactNode }) {
  const title = isValidElement<{ title?: string }>(children) ? children.props.title : undefined;
  useAnnouncement(Platform.OS === 'ios' ? title : undefined);
  return children;
}

/** Mounted once, inside ThemeProvider. Show a toast with `toast.success(text)` from sonner-native. */
export function ToastHost() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const direction = useDirection();
  // Toasts are in the interface language, so any translated text selects the right script.
  const sampleText = t('close');
  const alignment = getAlignmentStyle('start', direction === 'rtl');
  return (
    <Toaster
      theme="dark"
      position="top-center"
      offset={useTopClearance()}
      visibleToasts={2}
      maxFontSizeMultiplier={2}
      // The iOS overlay is modal, so VoiceOver could reach nothing else while a toast shows.
      fullWindowOverlay={false}
      ToastWrapper={AnnouncedToast}
      icons={{
        success: <Icon name="check-circle" color="success" />,
        error: <Icon name="alert-circle" color="error" />,
        warning: <Icon name="alert" color="warning" />,
        info: <Icon name="information" color="primary" />,
      }}
      toastOptions={{
        // Three lines and an action take the height of the header, so the control below it stays uncovered.
        style: {
          direction,
          minHeight: HEADER_HEIGHT,
          paddingVertical: spacing.xs,
          paddingHorizontal: spacing.sm,
          marginHorizontal: spacing.md,
          backgroundColor: colors.surfaceRaised,
          boxShadow: `${direction === 'rtl' ? -4 : 4}px 4px 0 ${colors.secondary}`,
          borderRadius: 0,
          borderStartWidth: 6,
          borderStartColor: colors.primary,
        },
        toastContentStyle: { gap: spacing.sm },
        textContainerStyle: { flexDirection: 'row', alignItems: 'center' },
        buttonsStyle: { marginTop: 0, marginStart: spacing.sm },
        titleStyle: {
          ...getFontStyle('bodyBold', sampleText, 13),
          ...alignment,
          flex: 1,
          color: colors.text,
        },
        actionButtonStyle: {
          backgroundColor: colors.primary,
          borderRadius: 0,
          borderWidth: 0,
          minHeight: MIN_TOUCH_SIZE,
          paddingHorizontal: spacing.md,
          justifyContent: 'center',
        },
        actionButtonTextStyle: { ...getFontStyle('heading', sampleText, 18), color: colors.textOnAccent },
      }}
    />
  );
}

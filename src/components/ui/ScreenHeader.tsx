import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../themes';
import { IconButton } from './IconButton';
import { TitleBanner } from './TitleBanner';

export const HEADER_HEIGHT = 60;

interface ScreenHeaderProps {
  title?: string;
  onBack?: () => void;
  onClose?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, onBack, onClose, trailing }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const [titleWidth, setTitleWidth] = useState<number>();
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="arrow-left" label={t('back')} onPress={onBack} />}
      {onClose && <IconButton icon="close" label={t('close')} onPress={onClose} />}
      <View
        style={styles.title}
        onLayout={(event) => setTitleWidth(event.nativeEvent.layout.width || undefined)}
      >
        {title !== undefined && <TitleBanner title={title} maxWidth={titleWidth} />}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: HEADER_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});

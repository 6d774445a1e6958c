import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../themes';
import { AppText, Button, Icon, Panel, useAnnouncement } from '../ui';

export function FailurePanel({ cause, onAddManually }: { cause: string; onAddManually: () => void }) {
  const { t } = useTranslation('menuImport');
  useAnnouncement(`${t('failure.title')}. ${cause}`);
  return (
    <Panel accent="error" style={styles.panel}>
      <View style={styles.heading}>
        <Icon name="alert" size={26} color="error" />
        <AppText role="heading" variant="heading" style={styles.title}>
          {t('failure.title')}
        </AppText>
      </View>
      <AppText color="textMuted">{cause}</AppText>
      <Button
        variant="secondary"
        size="small"
        icon="pencil"
        label={t('failure.addManually')}
        onPress={onAddManually}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});

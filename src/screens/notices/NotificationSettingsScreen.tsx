import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Button,
  InfoLine,
  Panel,
  Screen,
  ScreenHeader,
  SectionLabel,
  Toggle,
} from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import {
  useNotificationPermission,
  useNotificationSettings,
  type NotificationSettings,
} from '../../services/notificationSettings';
import { spacing } from '../../themes';

function SettingToggle({ name }: { name: keyof NotificationSettings }) {
  const { t } = useTranslation('notices');
  const { settings, setSetting } = useNotificationSettings();
  return (
    <Toggle
      label={t(`settings.${name}`)}
      description={t(`settings.${name}Description`)}
      value={settings[name]}
      onChange={(isEnabled) => setSetting(name, isEnabled)}
    />
  );
}

export function NotificationSettingsScreen({ navigation }: ScreenProps<'NotificationSettings'>) {
  const { t } = useTranslation(['notices', 'common']);
  const { status, request } = useNotificationPermission();
  const needsPermission =
    useNotificationSettings().settings.reminders && status !== undefined && status !== 'granted';
  return (
    <Screen header={<ScreenHeader title={t('settings.title')} onBack={navigation.goBack} />}>
      <SectionLabel title={t('settings.onPhone')} />
      <Panel accent={needsPermission ? 'warning' : 'primary'} style={styles.panel}>
        <SettingToggle name="reminders" />
        {needsPermission && (
          <>
            <InfoLine icon="bell-off-outline" color="warning" text={t('settings.needsPermission')} />
            <Button
              size="small"
              label={status === 'blocked' ? t('common:openSettings') : t('settings.allow')}
              onPress={() => void request()}
            />
          </>
        )}
      </Panel>
      <SectionLabel title={t('settings.inApp')} />
      <Panel accent="primary" style={styles.panel}>
        <SettingToggle name="gifts" />
        <SettingToggle name="redemptions" />
      </Panel>
      <AppText size={13} color="textMuted">
        {t('settings.alwaysListed')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, paddingBottom: spacing.screen },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { User } from '../../services/sessionStore';
import { spacing } from '../../themes';
import { formatMonth } from '../../utils/dates';
import { isolateLeftToRight } from '../../utils/text';
import { AppText, BrandLogo, Icon, Panel, useTiltStyle } from '../ui';

export function MemberCard({ user, onPress }: { user: User; onPress: () => void }) {
  const { t } = useTranslation('profile');
  return (
    <Panel
      shadow="secondary"
      fill="surfaceRaised"
      label={`${t('edit.title')}: ${user.displayName}, @${user.handle}`}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.identity}>
        <View style={useTiltStyle(-4)}>
          <BrandLogo name={user.displayName} size={60} />
        </View>
        <View style={styles.names}>
          <AppText variant="title" size={26} numberOfLines={2}>
            {user.displayName}
          </AppText>
          <AppText variant="bodyBold" color="primary" numberOfLines={1}>
            {isolateLeftToRight(`@${user.handle}`)}
          </AppText>
        </View>
        <Icon name="pencil" color="textMuted" />
      </View>
      <View>
        <AppText size={14} numberOfLines={1}>
          {user.email}
        </AppText>
        <AppText variant="label" color="textMuted">
          {t('memberSince', { month: formatMonth(user.createdAt) })}
        </AppText>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: spacing.lg },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1 },
});

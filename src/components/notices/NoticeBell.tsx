import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNoticeSummary } from '../../services/notices';
import { AppText, IconButton, Shape } from '../ui';

/** Short, so that a gift appears while its recipient watches the wallet. */
const FOCUSED_POLL_INTERVAL_MS = 5000;
const MAX_SHOWN_COUNT = 9;

export function NoticeBell() {
  const { t } = useTranslation('notices');
  const navigation = useNavigation();
  const unreadCount = useNoticeSummary(useIsFocused() && FOCUSED_POLL_INTERVAL_MS).data?.unreadCount ?? 0;
  return (
    <View>
      <IconButton
        icon={unreadCount > 0 ? 'bell' : 'bell-outline'}
        label={unreadCount > 0 ? t('unreadLabel', { unreadCount }) : t('title')}
        onPress={() => navigation.navigate('Notices')}
      />
      {unreadCount > 0 && (
        <Shape aria-hidden fill="warning" edgeSize={4} style={styles.count}>
          <AppText variant="numeral" size={15} color="textOnAccent" align="center">
            {unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : unreadCount}
          </AppText>
        </Shape>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    top: -6,
    end: -6,
    minWidth: 22,
    paddingHorizontal: 5,
    pointerEvents: 'none',
  },
});

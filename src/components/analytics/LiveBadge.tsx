import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Badge } from '../ui';

/** Shown only while the polled `query` succeeds, so that stale numbers are never labelled live. */
export function LiveBadge({ query }: { query: { isSuccess: boolean } }) {
  const { t } = useTranslation('analytics');
  const isOnline = useIsOnline();
  if (!isOnline || !query.isSuccess) return null;
  return <Badge label={t('live')} icon="circle-medium" color="success" style={styles.badge} />;
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'center' },
});

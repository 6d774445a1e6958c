import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowWidth } from '../../hooks/useIsNarrowWidth';
import { MIN_TOUCH_SIZE, spacing } from '../../themes';
import { AppText, IconButton, Numeral, Panel, Touchable } from '../ui';

interface OrderRowProps {
  name: string;
  index: number;
  /** The number of rows that can be moved. A row at or past it is fixed. */
  movableCount: number;
  link?: { label: string; onPress: () => void };
  onMove: (index: number) => void;
}

export function OrderRow({ name, index, movableCount, link, onMove }: OrderRowProps) {
  const { t } = useTranslation('catalogue');
  const showsPosition = !useIsNarrowWidth();
  const title = (
    <AppText variant="heading" size={20} numberOfLines={2}>
      {name}
    </AppText>
  );
  const moves = [
    { icon: 'arrow-collapse-up', label: t('order.moveFirst', { name }), targetIndex: 0 },
    { icon: 'arrow-up', label: t('order.moveUp', { name }), targetIndex: Math.max(index - 1, 0) },
    {
      icon: 'arrow-down',
      label: t('order.moveDown', { name }),
      targetIndex: Math.min(index + 1, movableCount - 1),
    },
  ] as const;
  return (
    <Panel style={styles.row}>
      <View style={styles.identity}>
        {showsPosition && (
          <View style={styles.position}>
            <Numeral value={index + 1} digitCount={2} size={24} color="primary" />
          </View>
        )}
        {link ? (
          <Touchable onPress={() => link.onPress()} style={styles.text}>
            {title}
            <AppText size={13} color="primary" style={styles.link}>
              {link.label}
            </AppText>
          </Touchable>
        ) : (
          <View style={styles.text}>{title}</View>
        )}
      </View>
      {index < movableCount && (
        <View style={styles.moves}>
          {moves.map(({ icon, label, targetIndex }) => (
            <IconButton
              key={icon}
              icon={icon}
              label={label}
              variant="ghost"
              disabled={targetIndex === index}
              onPress={() => onMove(targetIndex)}
            />
          ))}
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    // The buttons move below a name that does not fit beside them.
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingStart: spacing.md,
    paddingEnd: 0,
  },
  identity: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingEnd: spacing.xs,
  },
  // The digits are proportional, so a shared width aligns the names.
  position: { minWidth: spacing.xl },
  text: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
  moves: { flexDirection: 'row' },
});

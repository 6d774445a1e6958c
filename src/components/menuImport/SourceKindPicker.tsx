import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../themes';
import { AppText, Icon, Shape, Touchable } from '../ui';
import { SOURCE_ICONS, SOURCE_KINDS, type SourceKind } from './sourceValues';

export function SourceKindPicker({
  value,
  onChange,
}: {
  value: SourceKind;
  onChange: (kind: SourceKind) => void;
}) {
  const { t } = useTranslation('menuImport');
  return (
    <View role="radiogroup" aria-label={t('source.label')} style={styles.row}>
      {SOURCE_KINDS.map((kind) => {
        const isSelected = kind === value;
        return (
          <Touchable
            key={kind}
            role="radio"
            aria-checked={isSelected}
            aria-label={t(`source.${kind}`)}
            onPress={() => onChange(kind)}
            style={styles.option}
          >
            <Shape fill={isSelected ? 'primary' : 'surface'} edgeSize={10} style={styles.tile}>
              <Icon name={SOURCE_ICONS[kind]} size={30} color={isSelected ? 'textOnAccent' : 'primary'} />
              <AppText
                variant="heading"
                size={19}
                align="center"
                shrinksToFit
                color={isSelected ? 'textOnAccent' : 'text'}
              >
                {t(`source.${kind}`)}
              </AppText>
            </Shape>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  option: { flex: 1 },
  tile: { flexGrow: 1, alignItems: 'center', gap: spacing.xs, padding: spacing.md },
});

import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBuilderForm } from '../../../hooks/builder/useBuilderForm';
import type { DraftGeneration } from '../../../hooks/builder/useDraftGeneration';
import { useIsCompactHeight } from '../../../hooks/useIsCompactHeight';
import { useIsNarrowWidth } from '../../../hooks/useIsNarrowWidth';
import { formatStyles, spacing, type FormatName } from '../../../themes';
import { FORMAT_DEFAULTS, FORMATS } from '../../../utils/campaigns/formats';
import { AppText, Icon, ListRow, SectionLabel, Shape, Spinner, Touchable } from '../../ui';

interface FormatTileProps {
  format: FormatName;
  isSelected: boolean;
  disabled: boolean;
  onPress: () => void;
}

function FormatTile({ format, isSelected, ...touchableProps }: FormatTileProps) {
  const { t } = useTranslation('ui');
  const { color, icon } = formatStyles[format];
  const label = t(`formats.${format}`);
  const minHeight = useIsCompactHeight() ? 70 : 82;
  const labelSize = useIsNarrowWidth() ? 16 : 20;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      style={styles.cell}
      {...touchableProps}
    >
      <Shape fill={isSelected ? color : 'surface'} edgeSize={9} style={[styles.tile, { minHeight }]}>
        <Icon name={icon} size={32} color={isSelected ? 'textOnAccent' : color} />
        <AppText
          variant="heading"
          size={labelSize}
          color={isSelected ? 'textOnAccent' : 'text'}
          shrinksToFit
          style={styles.label}
        >
          {label}
        </AppText>
      </Shape>
    </Touchable>
  );
}

export function FormatStep({ generation }: { generation: DraftGeneration }) {
  const { t } = useTranslation('builder');
  const { control, getValues, setValue, clearErrors } = useBuilderForm();
  const selectedFormat = useWatch({ control, name: 'format' });

  function selectFormat(format: FormatName): void {
    // A value that the partner changed is kept; a default follows the format.
    for (const name of ['durationSec', 'winPercent'] as const) {
      if (getValues(name) === String(FORMAT_DEFAULTS[selectedFormat][name])) {
        setValue(name, String(FORMAT_DEFAULTS[format][name]));
      }
    }
    setValue('format', format);
    clearErrors();
  }

  return (
    <>
      <SectionLabel title={t('steps.format')} />
      <View role="radiogroup" aria-label={t('steps.format')} style={styles.grid}>
        {FORMATS.map((format) => (
          <FormatTile
            key={format}
            format={format}
            isSelected={format === selectedFormat}
            disabled={generation.isPending}
            onPress={() => selectFormat(format)}
          />
        ))}
      </View>
      <AppText size={14} color="textMuted" aria-live="polite">
        {t(`descriptions.${selectedFormat}`)}
      </AppText>
      <ListRow
        accent="secondary"
        leading={generation.isPending ? <Spinner /> : <Icon name="auto-fix" size={34} color="primary" />}
        title={t(generation.isPending ? 'generation.pending' : 'generation.title')}
        subtitle={t('generation.message')}
        onPress={generation.requestDraft}
      />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  cell: { width: '33.33%' },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
  },
  // A single-line text clips at its frame, which the accent of a capital exceeds.
  label: { paddingTop: 2 },
});

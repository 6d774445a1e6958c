import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../../themes';
import { normalizeSearchText } from '../../utils/text';
import { AppText } from './AppText';
import { Dialog } from './Dialog';
import { Field, useInputFrameStyle } from './Field';
import { Icon } from './Icon';
import { SearchField } from './SearchField';
import { Touchable } from './Touchable';

const MAX_UNSEARCHED_OPTION_COUNT = 8;

interface SelectionProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; description?: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

function OptionList<Value extends string | number>({ options, value, onChange }: SelectionProps<Value>) {
  const { t } = useTranslation(['ui', 'common']);
  const [query, setQuery] = useState('');
  const normalizedQuery = normalizeSearchText(query);
  const matches = options.filter((option) =>
    normalizeSearchText(`${option.label} ${option.description ?? ''}`).includes(normalizedQuery),
  );
  return (
    <>
      {options.length > MAX_UNSEARCHED_OPTION_COUNT && (
        <SearchField label={t('common:search')} value={query} onChangeText={setQuery} />
      )}
      <FlatList
        role="radiogroup"
        data={matches}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        ListEmptyComponent={<AppText color="textMuted">{t('noMatches')}</AppText>}
        renderItem={({ item: option }) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              role="radio"
              aria-checked={isSelected}
              aria-label={option.label}
              pressedScale={0.98}
              onPress={() => onChange(option.value)}
              style={styles.option}
            >
              <View style={styles.text}>
                <AppText
                  size={16}
                  variant={isSelected ? 'bodyBold' : 'body'}
                  color={isSelected ? 'primary' : 'text'}
                >
                  {option.label}
                </AppText>
                {option.description ? (
                  <AppText size={13} color="textMuted">
                    {option.description}
                  </AppText>
                ) : null}
              </View>
              {isSelected && <Icon name="check-bold" color="primary" />}
            </Touchable>
          );
        }}
      />
    </>
  );
}

/** The dialog alone, for a custom trigger. It closes after a choice. */
export function SelectDialog<Value extends string | number>({
  visible,
  onClose,
  onChange,
  ...selection
}: SelectionProps<Value> & { visible: boolean; onClose: () => void }) {
  return (
    <Dialog visible={visible} title={selection.label} onClose={onClose} scrolls={false}>
      <OptionList
        {...selection}
        onChange={(value) => {
          onClose();
          onChange(value);
        }}
      />
    </Dialog>
  );
}

interface SelectProps<Value> extends SelectionProps<Value> {
  placeholder?: string;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

export function Select<Value extends string | number>({
  placeholder,
  hint,
  error,
  style,
  ...selection
}: SelectProps<Value>) {
  const { t } = useTranslation('ui');
  const [isOpen, setIsOpen] = useState(false);
  const frameStyle = useInputFrameStyle({ hasError: Boolean(error), isFocused: isOpen });
  const selectedOption = selection.options.find((option) => option.value === selection.value);
  const text = selectedOption?.label ?? placeholder ?? t('choose');
  return (
    <Field label={selection.label} hint={hint} error={error} style={style}>
      <Touchable
        aria-label={`${selection.label}: ${text}`}
        pressedScale={0.98}
        onPress={() => setIsOpen(true)}
        style={frameStyle}
      >
        <AppText size={16} color={selectedOption ? 'text' : 'textMuted'} style={styles.text}>
          {text}
        </AppText>
        <Icon name="chevron-down" color="textMuted" />
      </Touchable>
      <SelectDialog {...selection} visible={isOpen} onClose={() => setIsOpen(false)} />
    </Field>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
});

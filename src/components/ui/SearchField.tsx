import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../themes';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends Pick<TextFieldProps, 'label' | 'autoFocus' | 'style'> {
  value: string;
  onChangeText: (text: string) => void;
}

/** A search box with a clear button. The label is also its placeholder. */
export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation('ui');
  const clearButton = (
    <View style={styles.clear}>
      <IconButton
        icon="close-circle"
        variant="ghost"
        color="textMuted"
        label={t('clearSearch')}
        onPress={() => props.onChangeText('')}
      />
    </View>
  );
  return (
    <TextField
      {...props}
      isLabelHidden
      placeholder={props.label}
      icon="magnify"
      autoCorrect={false}
      returnKeyType="search"
      maxLength={100}
      trailing={props.value ? clearButton : undefined}
    />
  );
}

const styles = StyleSheet.create({
  clear: { marginEnd: -spacing.md },
});

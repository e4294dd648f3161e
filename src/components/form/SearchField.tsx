import { makeStyles } from '@rneui/themed';
import { TextInput, View, type TextInputProps } from 'react-native';

import { getText } from '../../localization/text';
import { FONT_SCALE_LIMIT, radii, typography } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Icon } from '../base/Icon';
import { IconButton } from '../base/IconButton';

interface SearchFieldProps extends Pick<
  TextInputProps,
  'autoFocus' | 'onFocus' | 'onSubmitEditing'
> {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Set it on a card or a sheet, where the default fill would not show. */
  isOnSurface?: boolean;
}

export function SearchField({ isOnSurface, ...props }: SearchFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View
      style={[styles.box, { backgroundColor: isOnSurface ? colors.background : colors.surface }]}
    >
      <Icon name="search" size={20} color="textSecondary" />
      <TextInput
        {...props}
        role="searchbox"
        aria-label={props.placeholder}
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={FONT_SCALE_LIMIT}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          label={getText('common.clear')}
          variant="plain"
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    borderRadius: radii.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: 16,
    color: colors.text,
  },
}));

import { useContext, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createStyles, MIN_TOUCH_SIZE, useTheme } from '../../theme';
import { MAX_FONT_SCALE } from '../base/fontScale';
import { IsInSheetContext } from '../sheet/SheetContext';
import SheetTextInput from './SheetTextInput';

export interface InputBoxProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The bordered text input that text fields and search fields share. */
export default function InputBox({
  label,
  isInvalid,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const Input = useContext(IsInSheetContext) ? SheetTextInput : TextInput;
  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        inputProps.readOnly && styles.readOnly,
      ]}
    >
      {leading && <View style={styles.leading}>{leading}</View>}
      <Input
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline]}
      />
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius, typography }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.link,
    boxShadow: `inset 0 0 0 1px ${colors.link}`,
  },
  invalid: {
    borderColor: colors.dangerText,
    boxShadow: `inset 0 0 0 1px ${colors.dangerText}`,
  },
  readOnly: {
    borderColor: colors.divider,
    backgroundColor: colors.surfaceVariant,
  },
  leading: { marginLeft: spacing.md, marginRight: -spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: spacing.md,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, maxHeight: 200, textAlignVertical: 'top' },
}));

import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { Text } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';
import { CODE_LENGTH } from '../services/signInInput';

const DIGIT_INDEXES = Array.from({ length: CODE_LENGTH }, (_, index) => index);

interface Props {
  label: string;
  value: string;
  isInvalid: boolean;
  onChangeText(value: string): void;
}

/** Six boxes under one transparent input, so that pasting and code autofill work. */
export default function CodeInput({
  label,
  value,
  isInvalid,
  onChangeText,
}: Props) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : -1;
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {DIGIT_INDEXES.map(index => (
          <View
            key={index}
            style={[
              styles.box,
              isInvalid && styles.invalid,
              index === activeIndex && styles.active,
            ]}
          >
            <Text variant="headline" isTabular>
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  invalid: { borderColor: colors.dangerText },
  active: { borderWidth: 2, borderColor: colors.link },
  // iOS ignores touches on a view whose opacity is below 0.01.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: colors.transparent,
  },
}));

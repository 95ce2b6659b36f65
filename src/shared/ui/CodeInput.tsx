import {useState, type ReactNode} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';

import type {ThemeColors} from '@/shared/theme/colors';
import {useThemedStyles} from '@/shared/theme/ThemeProvider';
import {radii} from '@/shared/theme/tokens';

import {Row} from './Stack';
import {Text} from './Text';

export const CODE_LENGTH = 6;

interface CodeInputProps extends Pick<TextInputProps, 'autoComplete'> {
  label: string;
  value: string;
  isInvalid: boolean;
  onChange(code: string): void;
}

/** Six boxes under one invisible input, so that paste and SMS autofill work. */
export function CodeInput({
  label,
  value,
  isInvalid,
  onChange,
  autoComplete = 'off',
}: CodeInputProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <Row gap="sm" aria-hidden>
        {Array.from({length: CODE_LENGTH}, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isFocused && index === value.length && styles.current,
              isInvalid && styles.invalid,
            ]}>
            <Text variant="headline">{value[index]}</Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={label}
        value={value}
        autoComplete={autoComplete}
        autoFocus
        caretHidden
        selection={{start: value.length, end: value.length}}
        keyboardType="number-pad"
        returnKeyType="done"
        style={styles.input}
        onChangeText={text =>
          onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))
        }
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    box: {
      flex: 1,
      height: 58,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderRadius: radii.tile,
      borderColor: colors.outline,
      backgroundColor: colors.card,
    },
    current: {borderWidth: 2, borderColor: colors.primary},
    invalid: {borderWidth: 2, borderColor: colors.error},
    // TalkBack skips a view whose opacity is 0.
    input: {
      position: 'absolute',
      width: '100%',
      height: '100%',
      opacity: 0.01,
      color: 'transparent',
    },
  });

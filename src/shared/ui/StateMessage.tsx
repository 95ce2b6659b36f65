import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {Logo} from '@/shared/assets/Logo';
import {spacing} from '@/shared/theme/tokens';

import {Column} from './Stack';
import {Text} from './Text';

interface StateMessageProps {
  title: string;
  message: string;
  /** Without one, the message is the small kind that fills an empty list. */
  illustration?: ReactNode;
}

/** An empty, failed or finished state, centred in the space that it has. */
export function StateMessage({
  title,
  message,
  illustration,
  children,
}: PropsWithChildren<StateMessageProps>): ReactNode {
  return (
    <Column gap="md" align="center" justify="center" style={styles.container}>
      {illustration ?? <Logo size={72} />}
      <Text
        role="heading"
        variant={illustration ? 'headline' : 'title'}
        align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
});

import type {ReactNode} from 'react';

import {spacing} from '@/shared/theme/tokens';

import {Column} from './Stack';
import {Text} from './Text';

interface PageHeadingProps {
  title: string;
  subtitle?: string;
  variant?: 'headline' | 'title';
}

export function PageHeading({
  title,
  subtitle,
  variant = 'headline',
}: PageHeadingProps): ReactNode {
  return (
    <Column gap="xxs">
      <Text role="heading" variant={variant}>
        {title}
      </Text>
      {subtitle ? <Text color="textSecondary">{subtitle}</Text> : null}
    </Column>
  );
}

export function SectionHeading({title}: {title: string}): ReactNode {
  return (
    <Text
      role="heading"
      variant="overline"
      color="textSecondary"
      style={{marginTop: spacing.xs}}>
      {title}
    </Text>
  );
}

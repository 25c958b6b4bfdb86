import type { ReactNode } from 'react';
import { Column, Text } from '../../../shared/components';

interface Props {
  title: string;
  children: ReactNode;
}

export default function StepHeading({ title, children }: Props) {
  return (
    <Column gap="xs">
      <Text role="heading" variant="headline">
        {title}
      </Text>
      <Text variant="bodySmall" tone="secondary">
        {children}
      </Text>
    </Column>
  );
}

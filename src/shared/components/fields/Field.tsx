import type { ReactNode } from 'react';
import { View } from 'react-native';
import Column from '../base/Column';
import Text from '../base/Text';
import IconLabel from '../display/IconLabel';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

interface Props extends Partial<FieldProps> {
  children: ReactNode;
}

/** A label above a control, and its error or hint below. */
export default function Field({ label, hint, error, children }: Props) {
  return (
    <Column gap="xs">
      {label ? (
        <Text variant="label" weight="medium" tone="secondary">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <View accessible role="alert" aria-live="polite">
          <IconLabel icon="alert-circle-outline" label={error} tone="danger" />
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="bodySmall" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

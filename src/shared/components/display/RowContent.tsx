import type { ReactNode } from 'react';
import { useIsLargeText } from '../../hooks';
import Column from '../base/Column';
import Row from '../base/Row';
import Text from '../base/Text';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  /** Shown after the title, such as a badge. */
  titleAccessory?: ReactNode;
  /** Decorative: large text takes its space. */
  leading?: ReactNode;
  trailing?: ReactNode;
  isDestructive?: boolean;
}

/** The cells that list rows and selectable rows share. */
export default function RowContent({
  title,
  subtitle,
  titleAccessory,
  leading,
  trailing,
  isDestructive,
}: RowContentProps) {
  const isLargeText = useIsLargeText();
  return (
    <>
      {!isLargeText && leading}
      <Column isFlexible>
        <Row gap="xs" isWrapping>
          <Text
            weight="medium"
            tone={isDestructive ? 'danger' : 'default'}
            numberOfLines={isLargeText ? 6 : 3}
          >
            {title}
          </Text>
          {titleAccessory}
        </Row>
        {subtitle ? (
          <Text
            variant="bodySmall"
            tone="muted"
            numberOfLines={isLargeText ? 8 : 4}
          >
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </>
  );
}

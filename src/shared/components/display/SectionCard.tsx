import type { ReactNode } from 'react';
import { createStyles } from '../../theme';
import Row from '../base/Row';
import Text from '../base/Text';
import Button, { type ButtonAction } from '../controls/Button';
import Card from './Card';

interface Props {
  title: string;
  /** Shown after the title, such as a badge or a legend. */
  accessory?: ReactNode;
  action?: ButtonAction;
  children: ReactNode;
}

export default function SectionCard({
  title,
  accessory,
  action,
  children,
}: Props) {
  const styles = useStyles();
  return (
    <Card>
      <Row justify="space-between" isWrapping>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {accessory}
        {action && <Button {...action} variant="text" style={styles.action} />}
      </Row>
      {children}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  // The touch target overlaps the card's padding, so the title row keeps its height.
  action: { marginVertical: -spacing.md, justifyContent: 'flex-end' },
}));

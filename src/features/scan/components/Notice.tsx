import { View } from 'react-native';
import {
  Button,
  Card,
  Column,
  IconDisc,
  Text,
  type ButtonAction,
  type IconName,
} from '../../../shared/components';
import { useIsLargeText } from '../../../shared/hooks';
import { createStyles, type BadgeTone } from '../../../shared/theme';

export interface NoticeAppearance {
  icon: IconName;
  tone: BadgeTone;
}

interface Props extends NoticeAppearance {
  title: string;
  message: string;
  action?: ButtonAction;
}

export default function Notice({ icon, tone, title, message, action }: Props) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Card>
      <View accessible role="status" aria-live="polite" style={styles.content}>
        {!isLargeText && <IconDisc icon={icon} tone={tone} />}
        <Column isFlexible>
          <Text variant="heading">{title}</Text>
          <Text variant="bodySmall" tone="secondary" numberOfLines={6}>
            {message}
          </Text>
        </Column>
      </View>
      {action && <Button isCompact variant="secondary" {...action} />}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
}));

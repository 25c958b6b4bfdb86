import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsLargeText } from '../../hooks';
import { createStyles, useTheme } from '../../theme';
import Column from '../base/Column';
import Icon, { type IconName } from '../base/Icon';
import Row from '../base/Row';
import Text from '../base/Text';
import IconButton from '../controls/IconButton';
import GradientBackground from './GradientBackground';
import HeaderCard from './HeaderCard';

// The title shares its line with up to three buttons.
const MAX_TITLE_FONT_SCALE = 1.3;

export interface HeaderAction {
  icon: IconName;
  label: string;
  count?: number;
  isDisabled?: boolean;
  onPress(): unknown;
}

export interface HeaderProps {
  title: string;
  subtitle?: string;
  subtitleIcon?: IconName;
  /** Replaces the back button. Null removes it and enlarges the title. */
  leadingAction?: HeaderAction | null;
  actions?: readonly HeaderAction[];
  /** Shown before the actions, such as a position counter. */
  headerAccessory?: ReactNode;
  /** The content of the card below the title. Its text takes the `onHeader` tones. */
  headerCard?: ReactNode;
  /** Shows a small spinner beside the title. */
  isFetching?: boolean;
}

export default function GradientHeader({
  title,
  subtitle,
  subtitleIcon,
  leadingAction,
  actions = [],
  headerAccessory,
  headerCard,
  isFetching,
}: HeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const backAction: HeaderAction = {
    icon: 'arrow-left',
    label: t('actions.back'),
    // The screen loses focus on the first tap, so a double tap leaves only one screen.
    onPress: () => navigation.isFocused() && navigation.goBack(),
  };

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <GradientBackground />
      <Row style={styles.titleRow}>
        {leadingAction !== null && (
          <IconButton {...(leadingAction ?? backAction)} variant="header" />
        )}
        <Column isFlexible>
          <Row>
            <Text
              role="heading"
              variant={
                leadingAction === null && !isLargeText ? 'headline' : 'title'
              }
              tone="onHeader"
              numberOfLines={1}
              // Long IDs differ in their last characters.
              ellipsizeMode="middle"
              adjustsFontSizeToFit
              minimumFontScale={0.8}
              maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            >
              {title}
            </Text>
            {isFetching && (
              <ActivityIndicator
                aria-label={t('refreshing')}
                color={colors.onHeader}
              />
            )}
          </Row>
          {subtitle ? (
            <Row gap="xs">
              {subtitleIcon && (
                <Icon name={subtitleIcon} size={14} tone="onHeaderMuted" />
              )}
              <Text
                variant="caption"
                tone="onHeaderMuted"
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
              >
                {subtitle}
              </Text>
            </Row>
          ) : null}
        </Column>
        {headerAccessory}
        <Row style={styles.actions}>
          {actions.map(action => (
            <IconButton key={action.label} {...action} variant="header" />
          ))}
        </Row>
      </Row>
      {headerCard ? <HeaderCard>{headerCard}</HeaderCard> : null}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    overflow: 'hidden',
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    backgroundColor: colors.headerGradient[1],
  },
  titleRow: { minHeight: 48 },
  actions: { gap: 2, marginLeft: -spacing.xs, marginRight: -2 },
}));

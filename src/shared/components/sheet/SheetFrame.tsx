import {
  BottomSheetModal,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import {
  useCallback,
  useContext,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, MOTION_DURATION_MS } from '../../theme';
import Column from '../base/Column';
import { MAX_PINNED_FONT_SCALE } from '../base/fontScale';
import Row from '../base/Row';
import Text from '../base/Text';
import IconButton from '../controls/IconButton';
import Footer from '../layouts/Footer';
import SheetBackdrop from './SheetBackdrop';
import SheetContainer from './SheetContainer';
import { IsInSheetContext } from './SheetContext';
import { useSheetLifecycle } from './useSheetLifecycle';

const HANDLE_HEIGHT = 20;
const TOP_MARGIN = 16;
const MAX_LIST_HEIGHT = 680;
const animationConfigs = { duration: MOTION_DURATION_MS };

export interface SheetProps {
  /** An open sheet is hidden while another screen covers its own. */
  isOpen: boolean;
  /** Called when the user dismisses the sheet. It must make `isOpen` false. */
  onClose(): void;
  title: string;
  subtitle?: string;
  /** Pinned below the title. */
  toolbar?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** While true, dismissing the sheet asks first. */
  hasUnsavedChanges?: boolean;
}

interface Props extends Omit<SheetProps, 'isOpen'> {
  /** The height of the scrollable content. Without it the sheet has a fixed, tall height. */
  contentHeight?: number;
  children: ReactNode;
}

/** A sheet that is presented while it is mounted. */
export default function SheetFrame({
  onClose,
  title,
  subtitle,
  toolbar,
  footer,
  hasUnsavedChanges = false,
  contentHeight,
  children,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  // The content renders in a portal, outside the screen that provides these contexts.
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const { modalRef, isCovered, requestClose, handleChange, handleDismiss } =
    useSheetLifecycle(onClose, hasUnsavedChanges);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);

  // The library's dynamic sizing measures only the scrollable, not a pinned header and footer.
  const topInset = insets.top + TOP_MARGIN;
  const preferredHeight =
    contentHeight === undefined
      ? MAX_LIST_HEIGHT * Math.max(1, window.fontScale)
      : HANDLE_HEIGHT + headerHeight + contentHeight + footerHeight;
  const height = Math.ceil(Math.min(preferredHeight, window.height - topInset));
  const snapPoints = useMemo(() => [height], [height]);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <SheetBackdrop {...props} onPress={requestClose} />
    ),
    [requestClose],
  );
  const renderHandle = useCallback(
    () => (
      <View style={styles.handle}>
        <View style={styles.handleIndicator} />
      </View>
    ),
    [styles],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      stackBehavior="push"
      snapPoints={snapPoints}
      topInset={topInset}
      enableDynamicSizing={false}
      enablePanDownToClose={!hasUnsavedChanges}
      keyboardBlurBehavior="restore"
      animationConfigs={animationConfigs}
      backdropComponent={renderBackdrop}
      containerComponent={SheetContainer}
      handleComponent={renderHandle}
      backgroundComponent={null}
      style={styles.sheet}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      onChange={handleChange}
      onDismiss={handleDismiss}
    >
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <IsInSheetContext value>
            <View
              role="dialog"
              aria-label={title}
              aria-hidden={isCovered}
              onAccessibilityEscape={requestClose}
              style={styles.dialog}
            >
              <View
                style={styles.header}
                onLayout={event =>
                  setHeaderHeight(event.nativeEvent.layout.height)
                }
              >
                <Row>
                  <Column isFlexible>
                    <Text
                      role="heading"
                      variant="title"
                      numberOfLines={2}
                      maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
                    >
                      {title}
                    </Text>
                    {subtitle ? (
                      <Text
                        variant="bodySmall"
                        tone="muted"
                        numberOfLines={2}
                        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
                      >
                        {subtitle}
                      </Text>
                    ) : null}
                  </Column>
                  <IconButton
                    icon="close"
                    label={t('actions.close')}
                    onPress={requestClose}
                  />
                </Row>
                {toolbar}
              </View>
              {children}
              <View
                onLayout={event =>
                  setFooterHeight(event.nativeEvent.layout.height)
                }
              >
                {footer ? (
                  <Footer hasDivider={false}>{footer}</Footer>
                ) : (
                  <View style={{ height: insets.bottom }} />
                )}
              </View>
            </View>
          </IsInSheetContext>
        </NavigationRouteContext>
      </NavigationContext>
    </BottomSheetModal>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    height: HANDLE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handleIndicator: {
    width: 40,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  dialog: { flex: 1 },
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
}));

import { StackActions } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../shared/navigation';
import { useSyncErrors, useWorkspace } from '../../../shared/sync';
import { isHandled } from '../services/inbox';
import { markRead } from '../services/markRead';
import { useShowAlert } from '../viewmodels/useShowAlert';

/** Announces finished jobs and new sync errors above any screen. */
export default function NotificationAlerts() {
  const { t } = useTranslation('notifications');
  const workspace = useWorkspace();
  const navigation = useAppNavigation();
  const showAlert = useShowAlert();
  const [latestSyncError] = useSyncErrors();
  const announcedSyncErrorId = useRef(latestSyncError?.id);

  useEffect(
    () =>
      workspace.pushGateway.onMessage(notification => {
        const { id, productId, formId, employeeName } = notification;
        // A notification follows its form by a moment, or by longer after a broker outage.
        if (isHandled(notification, workspace.queue.getShownRow(productId))) {
          return;
        }
        showAlert({
          tone: 'info',
          message: t('completed.alert', { employeeName, productId }),
          action: {
            label: t('completed.review'),
            onPress() {
              markRead(workspace, [id]);
              // `navigate` would reuse an open Review screen and lose what is typed there.
              navigation.dispatch(
                StackActions.push('Review', { productId, formId }),
              );
            },
          },
        });
      }),
    [workspace, navigation, showAlert, t],
  );

  useEffect(() => {
    if (
      latestSyncError &&
      latestSyncError.id !== announcedSyncErrorId.current
    ) {
      announcedSyncErrorId.current = latestSyncError.id;
      showAlert({
        tone: 'error',
        message: t('syncError.alert', { productId: latestSyncError.productId }),
        action: {
          label: t('syncError.view'),
          onPress: () => navigation.navigate('Notifications'),
        },
      });
    }
  }, [latestSyncError, navigation, showAlert, t]);

  return null;
}

import { v4 as createUuid } from 'uuid';
import type { Notification } from '../../src/shared/api/generated';
import type {
  PushGateway,
  SocketNotificationSource,
} from '../../src/shared/device/types';
import { Emitter } from './Emitter';

/** Creates push gateways that forward the socket's notifications and those of `emitJobCompleted`. */
export class FakePush {
  failsRegistration = false;
  private readonly messages = new Emitter<Notification>();

  createGateway = (source: SocketNotificationSource): PushGateway => ({
    register: async () => {
      if (this.failsRegistration) {
        throw new Error('Simulated push registration failure');
      }
    },
    onMessage: handler => {
      const subscriptions = [source(handler), this.messages.subscribe(handler)];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
  });

  emitJobCompleted(overrides: Partial<Notification> = {}): Notification {
    const notification: Notification = {
      id: createUuid(),
      type: 'job_completed',
      jobId: createUuid(),
      productId: 'SH-1001',
      formId: createUuid(),
      garmentType: 'Shirt',
      employeeName: 'Amina Diallo',
      read: false,
      handled: false,
      at: new Date().toISOString(),
      ...overrides,
    };
    this.messages.emit(notification);
    return notification;
  }
}

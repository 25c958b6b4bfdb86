import { Emitter } from '../../../../dev/fakes/Emitter';
import { createPushGateway } from './pushGateway';

it("forwards the socket's notifications until unsubscribed", () => {
  const socket = new Emitter();
  const gateway = createPushGateway(listener => socket.subscribe(listener));
  const handler = jest.fn();

  const unsubscribe = gateway.onMessage(handler);
  socket.emit({ id: 'first' });
  unsubscribe();
  socket.emit({ id: 'second' });

  expect(handler.mock.calls).toEqual([[{ id: 'first' }]]);
});

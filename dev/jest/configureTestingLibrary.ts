import { configure } from '@testing-library/react-native';

// Screen tests make real HTTP requests, which can outlast the default second on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

// Responses, socket messages and timers update state at moments that no test can wrap in `act`.
// Testing Library turns the flag on again around its own renders and events.
beforeAll(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

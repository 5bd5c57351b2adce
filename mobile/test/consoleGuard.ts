import { cleanup } from '@testing-library/react-native/pure';
import failOnConsole from 'jest-fail-on-console';

// Testing Library's own cleanup, registered later, yields to the event loop before it unmounts. A
// query or animation timer that is due by then would update the finished test's tree outside act().
afterEach(cleanup);

failOnConsole({
  // react-native-modal 13 calls InteractionManager whenever it animates.
  silenceMessage: (message) => message.startsWith('InteractionManager has been deprecated'),
});

import { cleanup } from '@testing-library/react-native';
import { resetPhone } from './phone';

const START_TIME = new Date('2027-03-01T10:00:00+01:00');

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: START_TIME });
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
  resetPhone();
});

// React and React Navigation report misuse, such as an unhandled action, only on the console.
afterEach(async () => {
  await cleanup();
  jest.clearAllTimers();
  const messages = [console.error, console.warn].flatMap(log => jest.mocked(log).mock.calls);
  if (messages.length > 0) {
    throw new Error(`The test wrote to the console:\n${messages.join('\n')}`);
  }
});

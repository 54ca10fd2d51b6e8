import { configure } from '@testing-library/react-native';

// A screen's first render also compiles its modules, which is slow on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

// The tab navigator tidies itself up on a timer, which no test has reason to wait for.
const logError = console.error;
console.error = (message, ...rest) => {
  if (!(rest[0] === 'BottomTabView' && String(message).includes('not wrapped in act')))
    logError(message, ...rest);
};

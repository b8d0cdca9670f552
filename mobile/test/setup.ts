import { configure } from '@testing-library/react-native';
import { timeoutManager } from '@tanstack/react-query';
import { Dimensions } from 'react-native';

configure({ asyncUtilTimeout: 10_000 });

// A real server answers when it likes, so React is told not to expect every update inside act().
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

// Each test starts on a small phone with text of the usual size. React Native's preset has a tablet's width, at 200%.
const smallPhone = { width: 360, height: 740, scale: 2, fontScale: 1 };
beforeEach(() => Dimensions.set({ window: smallPhone, screen: smallPhone }));

// The cache tidies itself minutes after its last use, which must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout,
  clearInterval,
});

// In development React captures a stack for every element, and Jest asks for stacks 100 frames deep.
Error.stackTraceLimit = 6;

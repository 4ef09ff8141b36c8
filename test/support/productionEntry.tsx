import { render } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { AppRegistry } from 'react-native';

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

/** Runs index.ts, once per test file, and renders the component that it registers. */
export function renderProductionEntry() {
  jest.useFakeTimers();
  // Metro provides `require.context`. In Jest, every module's `require` shares this prototype.
  const requirePrototype = Object.getPrototypeOf(require);
  requirePrototype.context = getMockContext;
  try {
    jest.requireActual('@/index');
  } finally {
    delete requirePrototype.context;
  }

  const [, getRootComponent] = registerComponent.mock.lastCall!;
  const RootComponent = getRootComponent();
  render(<RootComponent />);
}

import { act, render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import App from '../../App';

/** Advances the fake timers and flushes the resulting renders. */
export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app as if it was launched by a link to `path`. */
export async function renderApp(ports, path = '') {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? `nesibe:/${path}` : null);
  const result = render(<App ports={ports} />);
  // One flush for the stored state, one for the initial link, one for the first queries.
  await advanceTime(0);
  await advanceTime(0);
  await advanceTime(10);
  return result;
}

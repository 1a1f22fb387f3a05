import { AppState } from 'react-native';

function waitForForeground(): Promise<void> {
  if (AppState.currentState === 'active') {
    return Promise.resolve();
  }
  return new Promise(resolve => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });
}

/**
 * Repeats a failed `load` once, when the app is in the foreground. In a background launch the
 * keychain and the app's files can be locked.
 */
export async function retryInForeground(load: () => Promise<void>): Promise<void> {
  try {
    await load();
  } catch {
    await waitForForeground();
    await load();
  }
}

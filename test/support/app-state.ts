import { AppState, type AppStateStatus } from 'react-native';

/** Makes AppState deliver events, and returns the function that emits one. */
export function mockAppState(): (status: AppStateStatus) => void {
  const listeners = new Set<(status: AppStateStatus) => void>();
  AppState.currentState = 'active';
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((type, listener) => {
      if (type === 'change') listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });

  return (status) => {
    AppState.currentState = status;
    [...listeners].forEach((listener) => listener(status));
  };
}

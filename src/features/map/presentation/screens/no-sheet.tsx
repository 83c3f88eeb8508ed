import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

/** The route with no sheet. It drops closed sheets, so that Back reopens none. */
export function NoSheet(): null {
  const navigation = useNavigation();

  useEffect(() => {
    const state = navigation.getState();
    if (!state || state.routes.length === 1) return;
    navigation.dispatch({
      type: 'RESET',
      payload: { ...state, index: 0, routes: state.routes.slice(-1) },
    });
  }, [navigation]);

  return null;
}

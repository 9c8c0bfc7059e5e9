import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

export function useOnForeground(handler: () => unknown): void {
  const onForeground = useEffectEvent(handler);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        onForeground();
      }
    });
    return () => subscription.remove();
  }, []);
}

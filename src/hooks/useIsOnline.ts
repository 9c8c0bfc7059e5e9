import { selectIsOnline } from '../reducers/connectionSlice';
import { useAppSelector } from '../reducers/hooks';

export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}

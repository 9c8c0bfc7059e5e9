import { useStore } from 'react-redux';

import type { AppStore } from '../reducers/store';

export const useAppStore = useStore.withTypes<AppStore>();

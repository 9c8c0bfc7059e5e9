import { createContext, useContext } from 'react';

import type { DeviceServices } from './types';

export const DeviceContext = createContext<DeviceServices | null>(null);

export function useDevice(): DeviceServices {
  const device = useContext(DeviceContext);
  if (!device) {
    throw new Error('useDevice needs a DeviceContext above it.');
  }
  return device;
}

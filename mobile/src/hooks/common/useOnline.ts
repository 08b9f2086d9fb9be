import { useSyncExternalStore } from 'react';
import { isOnline, onConnectionChange } from '../../services/client/connection';

/** False while our server cannot be reached, whatever the cause. It recovers by itself. */
export const useOnline = (): boolean => useSyncExternalStore(onConnectionChange, isOnline);

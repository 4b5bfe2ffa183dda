import { AxiosError, getAdapter, type AxiosAdapter } from 'axios';

import { openSocket } from '@/device/openSocket';
import type { Device, NetworkMonitor } from '@/device/types';

import { phoneState } from './phoneState';

const isConnected = () => navigator.onLine && !phoneState.getState().isOffline;

/** Follows both the preview's switch and the browser's own connection. */
export const network: NetworkMonitor = {
  subscribe(listener) {
    const notify = () => listener(isConnected());
    const unsubscribe = phoneState.subscribe((state, previousState) => {
      if (state.isOffline !== previousState.isOffline) notify();
    });
    window.addEventListener('online', notify);
    window.addEventListener('offline', notify);
    notify();
    return () => {
      unsubscribe();
      window.removeEventListener('online', notify);
      window.removeEventListener('offline', notify);
    };
  },
};

/** While offline, sends no request and drops the response of a request in flight. */
export const switchedAdapter: AxiosAdapter = async (config) => {
  function assertConnected() {
    if (!isConnected()) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }
  assertConnected();
  const response = await getAdapter('xhr')(config);
  assertConnected();
  return response;
};

export const openSwitchedSocket: Device['openSocket'] = (options) => {
  if (!isConnected()) {
    const timer = setTimeout(options.onClose);
    return { close: () => clearTimeout(timer) };
  }
  const socket = openSocket({ ...options, onClose: disconnect });
  const unsubscribe = network.subscribe((isStillConnected) => {
    if (!isStillConnected) disconnect();
  });

  function close() {
    unsubscribe();
    socket.close();
  }

  function disconnect() {
    close();
    options.onClose();
  }

  return { close };
};

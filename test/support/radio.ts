let isConnected = true;
const listeners = new Set();

/** What the phone believes about its network. */
export const expoNetwork = {
  getNetworkStateAsync: async () => ({ isConnected }),
  addNetworkStateListener(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};

export function setRadio(isOn) {
  isConnected = isOn;
  for (const listener of listeners) listener({ isConnected });
}

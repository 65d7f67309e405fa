import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../platform';

// Left alone, the library tests the connection by calling an address of Google's.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  watch(listener) {
    let wasOnline: boolean | undefined;
    // Events also come for signal strength and the like.
    return NetInfo.addEventListener(({ isConnected }) => {
      // When the phone can't tell, a sync is worth trying.
      const online = isConnected ?? true;
      if (online === wasOnline) return;
      wasOnline = online;
      listener(online);
    });
  },
};

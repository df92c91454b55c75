import NetInfo from '@react-native-community/netinfo';

/** Reports when the device gains or loses its network. */
export function watchNetwork(
  healthUrl: string,
  listener: (connected: boolean) => void,
): () => void {
  // NetInfo's own probe would ask a Google host, which China cannot reach.
  NetInfo.configure({ reachabilityUrl: healthUrl, reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}

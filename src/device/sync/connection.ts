import NetInfo from "@react-native-community/netinfo";

export function onReconnect(listener: () => void): () => void {
  // Left alone, the library polls a Google address on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let last: string | undefined;
  // The first call only gives the present state. A move from Wi-Fi to mobile data is a new connection too.
  return NetInfo.addEventListener(({ isConnected, type }) => {
    const network = isConnected ? type : "none";
    if (isConnected && last !== undefined && network !== last) listener();
    last = network;
  });
}

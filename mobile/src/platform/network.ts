import NetInfo from '@react-native-community/netinfo';

// A server on the shop's own network needs no internet, so nothing else is probed.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const onNetworkChange = (listener: () => void): (() => void) => NetInfo.addEventListener(listener);

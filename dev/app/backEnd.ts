import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { portsAt } from '../ports';

// The back end runs beside whatever served this bundle, at the same port offset.
const server = new URL(
  `http://${Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri}`,
);

export const host = server.hostname === 'localhost' ? '127.0.0.1' : server.hostname;
export const ports = portsAt(Number(server.port) - portsAt(0).web);

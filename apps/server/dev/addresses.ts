import { networkInterfaces } from 'node:os';
import { loadEnvironment } from '../src/configuration.ts';

const environment = loadEnvironment();

export const SERVER_PORT = Number(environment.PORT || 3000);
export const CONTROL_PORT = SERVER_PORT + 1;
export const METRO_PORT = Number(environment.METRO_PORT || 8081);
export const PREVIEW_PORT = METRO_PORT + 1;

function findLanAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

/** The address at which a phone on the same network reaches this computer. */
export const LAN_ADDRESS = environment.LAN_ADDRESS || (findLanAddress() ?? 'localhost');

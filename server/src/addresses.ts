import type { AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';

export interface Addresses {
  /** Works on this machine. */
  local: string;
  /** Work from other devices. Empty when the server listens on loopback. */
  network: string[];
}

function networkHosts(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}

export function addressesOf({ address, port }: AddressInfo): Addresses {
  const urlOf = (host: string): string =>
    `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
  if (address === '0.0.0.0' || address === '::') {
    return { local: urlOf('127.0.0.1'), network: networkHosts().map(urlOf) };
  }
  const isLoopback = address.startsWith('127.') || address === '::1';
  return { local: urlOf(address), network: isLoopback ? [] : [urlOf(address)] };
}

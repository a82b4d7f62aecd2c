import type { IncomingMessage } from 'node:http';
import ipAddresses from 'ipaddr.js';
import proxyAddress from 'proxy-addr';

/** Returns the rate-limit key of the address from which a request came. */
export type ReadAddressKey = (request: IncomingMessage) => string;

/** An IPv6 subscriber controls a whole /64, so that prefix is the key. */
const toAddressKey = (ipAddress: string): string => {
  if (!ipAddresses.IPv6.isValid(ipAddress)) return ipAddress;
  const address = ipAddresses.process(ipAddress);
  return address instanceof ipAddresses.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
};

export const createAddressKeyReader = (trustedProxies: string[]): ReadAddressKey => {
  const isTrustedProxy = proxyAddress.compile(trustedProxies);
  return (request) => toAddressKey(proxyAddress(request, isTrustedProxy));
};

import { type Language, LANGUAGES } from '@domain/language';
import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import { parseAccept } from 'hono/utils/accept';
import ipaddr from 'ipaddr.js';

/** One IPv6 subscriber controls an entire /64, which is four 16-bit groups. */
const IPV6_SUBSCRIBER_GROUP_COUNT = 4;

/** Some proxies append the client's port, which differs for every connection. */
const ADDRESS_WITH_PORT = /^(?:\[(.+)\]|([\d.]+)):\d+$/;

function toSubscriberAddress(hop: string): string {
  const address = hop.replace(ADDRESS_WITH_PORT, '$1$2');
  if (!ipaddr.isValid(address)) return address;
  const parsedAddress = ipaddr.process(address);
  return 'parts' in parsedAddress
    ? parsedAddress.parts.slice(0, IPV6_SUBSCRIBER_GROUP_COUNT).join(':')
    : parsedAddress.toString();
}

/** Counts hops from the right: the client controls whatever precedes the proxies' entries. */
export function getClientAddress(context: Context, trustedProxyCount: number): string {
  const peerAddress = getConnInfo(context).remote.address ?? '';
  const hops = [...(context.req.header('X-Forwarded-For')?.split(',') ?? []), peerAddress];
  return toSubscriberAddress(hops.at(-1 - trustedProxyCount)?.trim() ?? peerAddress);
}

/** The supported language that `Accept-Language` ranks highest, if it names one. */
export function getRequestLanguage(context: Context): Language | undefined {
  return parseAccept(context.req.header('Accept-Language')?.toLowerCase() ?? '')
    .flatMap(({ type }) => LANGUAGES.filter((language) => language === type.split('-')[0]))
    .at(0);
}

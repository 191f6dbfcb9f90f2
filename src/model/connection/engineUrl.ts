import ipaddr from 'ipaddr.js';
import { pastedTextSchema } from './pastedText';

/** ipaddr.js range names. `carrierGradeNat` is 100.64.0.0/10, which Tailscale uses. */
const PRIVATE_RANGES = ['loopback', 'private', 'uniqueLocal', 'carrierGradeNat'];
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//i;
/** A domain name or a bracketed IPv6 address. `URL` also accepts hosts such as `a,b` and `a..b`. */
const HOSTNAME_PATTERN = /^([\w-]+(\.[\w-]+)*\.?|\[.+\])$/;
const INVALID_ADDRESS_MESSAGE = 'This is not a valid address. Check the host name and the port.';

export interface EngineUrl {
  /** Origin and optional path prefix, without a trailing slash. */
  baseUrl: string;
  origin: string;
  hostname: string;
  isEncrypted: boolean;
  isPrivate: boolean;
}

function isPrivateHost(hostname: string): boolean {
  if (hostname === 'localhost') return true;
  const address = hostname.replace(/^\[|\]$/g, '');
  return ipaddr.isValid(address) && PRIVATE_RANGES.includes(ipaddr.process(address).range());
}

/** Returns the reason why `href` cannot be an engine's URL, or null if it can. */
function findUrlProblem(href: string): string | null {
  if (!URL.canParse(href)) return INVALID_ADDRESS_MESSAGE;
  const { protocol, username, password, hostname, search, hash } = new URL(href);
  // A mistyped scheme, as in `https//host`, is parsed as the host name.
  if (!/^https?:$/.test(protocol) || /^https?$/.test(hostname)) {
    return 'Start the URL with https:// or http://.';
  }
  if (username || password) {
    return 'Remove the user name and password, up to the “@”. The token has its own field.';
  }
  if (search) return 'Remove the query: the “?” and everything after it.';
  if (hash) return 'Remove the fragment: the “#” and everything after it.';
  if (!HOSTNAME_PATTERN.test(hostname)) return INVALID_ADDRESS_MESSAGE;
  // `URL` reads 192.168.1 as 192.168.0.1, and 020 as octal, so another host would get the token.
  if (ipaddr.IPv4.isValid(hostname) && !href.includes(hostname)) {
    return 'Write the IP address as four numbers without leading zeros, such as 192.168.1.20.';
  }
  if (protocol === 'http:' && !isPrivateHost(hostname)) {
    return 'Use https. Plain http works only with localhost and private or Tailscale IP addresses.';
  }
  return null;
}

function parseEngineUrl(href: string): EngineUrl {
  const { origin, hostname, pathname, protocol } = new URL(href);
  return {
    baseUrl: origin + pathname.replace(/\/+$/, ''),
    origin,
    hostname,
    isEncrypted: protocol === 'https:',
    isPrivate: isPrivateHost(hostname),
  };
}

/** The URL rule: https, which is also the default scheme, or plain http to a private host. */
export const engineUrlSchema = pastedTextSchema
  .min(1, 'Enter your engine’s URL.')
  .regex(/^\S*$/, 'Remove the space or line break inside the URL.')
  .transform((text) => (SCHEME_PATTERN.test(text) ? text : `https://${text}`))
  .superRefine((href, context) => {
    const problem = findUrlProblem(href);
    if (problem !== null) context.addIssue(problem);
  })
  .transform(parseEngineUrl);

import { z } from 'zod';

export type AddressFault = 'invalid' | 'needs_https';
type AddressResult = { address: string } | { fault: AddressFault };

const ADDRESS =
  /^(https?):\/\/([\p{L}\d._-]+|\[[\da-f:]+\])(:\d{1,5})?((?:\/[^\s/?#]+)*?)(?:\/api)?\/*$/iu;

/** The server's address from what a person typed or pasted. A bare host name means HTTPS. */
export function parseServerAddress(
  typed: string,
  allowsPlainHttp: (address: string) => boolean,
): AddressResult {
  const text = typed.trim();
  const match = ADDRESS.exec(text.includes('://') ? text : `https://${text}`);
  if (!match) return { fault: 'invalid' };
  const [, scheme = '', host = '', port = '', path = ''] = match;
  const address = `${scheme}://${host}${port}`.toLowerCase() + path;
  return address.startsWith('https') || allowsPlainHttp(address)
    ? { address }
    : { fault: 'needs_https' };
}

export function serverAddressSchema(
  allowsPlainHttp: (address: string) => boolean,
): z.ZodType<string> {
  return z.string().transform((typed, context) => {
    const result = parseServerAddress(typed, allowsPlainHttp);
    if ('fault' in result) context.addIssue(result.fault);
    return 'address' in result ? result.address : typed;
  });
}

import { z } from 'zod';

// React Native's URL class does not validate, so the address is matched here.
const ADDRESS_PATTERN =
  /^(?:(https?):\/\/)?([a-z\d][a-z\d.-]*|\[[\da-f:]+\])(:\d{1,5})?((?:\/[\w.~-]+)*)\/*$/i;
const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d+){3}|\[::1\])$/;
const INVALID_ADDRESS_MESSAGE =
  'That doesn’t look like an address. It should be something like story.example.org.';

/** Parses what the user typed into a base URL without a trailing slash. */
export const serverAddressSchema = z
  .string()
  .trim()
  .min(1, 'Type your server’s address.')
  .max(300, INVALID_ADDRESS_MESSAGE)
  .transform((text, context) => {
    const [, typedScheme, typedHost, port = '', path = ''] =
      ADDRESS_PATTERN.exec(text.replace(/\s/g, '')) ?? [];
    if (!typedHost) {
      context.addIssue({ code: 'custom', message: INVALID_ADDRESS_MESSAGE });
      return z.NEVER;
    }
    const host = typedHost.toLowerCase();
    const isLoopback = LOOPBACK_HOST_PATTERN.test(host);
    const scheme =
      typedScheme?.toLowerCase() ?? (isLoopback ? 'http' : 'https');
    // Plain HTTP would expose the access token, which can delete the account, and an
    // Android release build refuses it. Only a development server is on a loopback address.
    if (scheme === 'http' && !isLoopback) {
      context.addIssue({
        code: 'custom',
        message: 'This address isn’t secure. Use one that starts with https://',
      });
    }
    return `${scheme}://${host}${port}${path}`;
  });

export const setupCodeSchema = z
  .string()
  .trim()
  .min(1, 'Type the setup code.')
  .regex(/^[!-~]*$/, 'A setup code has no spaces or accents. Check it again.');

export function formatServerAddress(serverUrl: string): string {
  return serverUrl.replace('https://', '');
}

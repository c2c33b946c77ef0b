import { z } from 'zod';

// React Native's URL class does not validate, so the address is matched here.
const ADDRESS_PATTERN =
  /^(?:(https?):\/\/)?([a-z\d][a-z\d.-]*|\[[\da-f:]+\])(:\d{1,5})?((?:\/[\w.~-]+)*)\/*$/i;
const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d+){3}|\[::1\])$/;
const PRIVATE_HOST_PATTERN =
  /\.local$|^(10\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+$/;
const INVALID_ADDRESS_MESSAGE =
  'That doesn’t look like an address. It should be something like story.example.org.';

/** Parses what the user typed into a base URL without a trailing slash. */
export function createServerAddressSchema({
  allowsLocalHttp,
}: {
  allowsLocalHttp: boolean;
}): z.ZodType<string, string> {
  return z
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
      // On the internet, plain HTTP would expose the access token, which can delete the account.
      const isHttpAllowed =
        isLoopback || (allowsLocalHttp && PRIVATE_HOST_PATTERN.test(host));
      if (scheme === 'http' && !isHttpAllowed) {
        context.addIssue({
          code: 'custom',
          message:
            'This address isn’t secure. Use one that starts with https://',
        });
      }
      return `${scheme}://${host}${port}${path}`;
    });
}

export const setupCodeSchema = z
  .string()
  .trim()
  .min(1, 'Type the setup code.')
  .regex(/^[!-~]*$/, 'A setup code has no spaces or accents. Check it again.');

export function formatServerAddress(serverUrl: string): string {
  return serverUrl.replace('https://', '');
}

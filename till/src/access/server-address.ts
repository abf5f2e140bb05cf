import { z } from 'zod';

const ADDRESS = /^(?:(https?):\/\/)?([\w.-]+|\[[\da-f:]+\])(:\d+)?(\/[^\s?#]*?)?\/*$/i;
const PRIVATE_HOST =
  /^(localhost|[\w.-]+\.local|(10|127)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2}|\[(::1|f[cd][\da-f]{2}:.*)\])$/i;

/** A typed address, or its setup page's, as a URL. Passwords travel over plain HTTP only inside the shop's own network. */
export const serverAddress = z.string().transform((typed, context) => {
  const [, scheme, host = '', port = '', path = ''] = ADDRESS.exec(typed.trim()) ?? [];
  const isPrivate = PRIVATE_HOST.test(host);
  if (!host) context.addIssue('Enter an address such as shop.example.com or 192.168.1.20:8080.');
  else if (scheme?.toLowerCase() === 'http' && !isPrivate)
    context.addIssue('Use https:// for a server outside your own network.');
  return `${scheme?.toLowerCase() ?? (isPrivate ? 'http' : 'https')}://${host}${port}${path.replace(/\/(setup)?$/, '')}`;
});

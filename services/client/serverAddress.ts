const ADDRESS = /^(?:(https?):\/\/)?([\p{L}\p{N}._-]+|\[[\da-f:]+\])(:\d{1,5})?(?:[/?#].*)?$/u;
const LOCAL_HOST = /^(\[.*\]|[\d.]+|[^.]+|.*\.(local|lan|internal|home\.arpa))$/;

/**
 * The origin that a typed or pasted address means, or null. Without a scheme, a machine on the
 * local network is taken to speak HTTP, and any other HTTPS.
 */
export function serverUrlFrom(typed: string): string | null {
  const address = typed.normalize('NFKC').replace(/[\s\p{Cf}]/gu, '');
  const [, scheme, host, port = ''] = ADDRESS.exec(address.toLowerCase()) ?? [];
  if (!host) return null;
  return `${scheme ?? (LOCAL_HOST.test(host) ? 'http' : 'https')}://${host}${port}`;
}

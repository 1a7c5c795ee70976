/** No usable answer arrived, so the server may or may not have executed the request. */
export class ConnectionError extends Error {
  override readonly name = 'ConnectionError';
}

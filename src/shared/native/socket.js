/** React Native's WebSocket takes the handshake's headers as a third argument. */
export function createSocketClass(token) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  return class AuthorizedSocket extends WebSocket {
    constructor(url) {
      super(url, [], { headers });
    }
  };
}

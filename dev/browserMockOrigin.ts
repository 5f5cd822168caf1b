/** `npm run dev` passes the mock server's port. The exported preview is served by the mock server itself. */
export function getBrowserMockOrigin(): string {
  const port = process.env.EXPO_PUBLIC_MOCK_SERVER_PORT;
  return port ? `http://${location.hostname}:${port}` : location.origin;
}

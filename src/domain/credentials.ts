export interface Credentials {
  username: string;
  password: string;
}

/** Encodes `credentials` for HTTP Basic authentication, as UTF-8 (RFC 7617). */
export function createAuthorizationHeader({
  username,
  password,
}: Credentials): string {
  const bytes = new TextEncoder().encode(`${username}:${password}`);
  return `Basic ${btoa(String.fromCharCode(...bytes))}`;
}

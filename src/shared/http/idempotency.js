import { nanoid } from "nanoid/non-secure";

/** The server scopes a key to its user, so it must be unique but need not be unpredictable. */
export function createIdempotencyKey() {
  return nanoid();
}

import { isAxiosError } from "axios";
/** @import { ErrorBody } from "./schema" */

const TIMEOUT_CODES = ["ECONNABORTED", "ETIMEDOUT"];

/** @returns {ErrorBody | undefined} The API's answer to a failed request. */
export function getErrorBody(error) {
  const body = error?.response?.data;
  return body?.code ? body : undefined;
}

/** Returns true when the server refused the request, so that repeating it cannot help. */
export function isClientError(error) {
  return error?.response?.status < 500;
}

export function isSignInRequired(error) {
  return getErrorBody(error)?.code === "sign_in_required";
}

/** Returns the text that tells the user why a request failed. */
export function formatRequestError(error) {
  const body = getErrorBody(error);
  if (body) return body.message;
  if (TIMEOUT_CODES.includes(error.code)) return "The server took too long to answer. Try again";
  if (isAxiosError(error)) return "Can’t reach Homespawn. Check your connection";
  return "Something went wrong. Try again";
}

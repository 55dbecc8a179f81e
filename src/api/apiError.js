import { isAxiosError } from 'axios';

/**
 * The shape of every failed query and mutation. The server's other members, such as `fields` on a 422 and
 * `conflict` on a 409, are kept.
 *
 * @typedef {object} ApiError
 * @property {number | null} status Null when no response arrived.
 * @property {string} code The server's code, or `network`, `timeout` or `unknown`.
 * @property {string} message Technical English, never shown to users.
 * @property {Record<string, string>} [fields]
 * @property {object} [conflict]
 */

const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];
// A proxy answers these on behalf of a server that it cannot reach.
const GATEWAY_STATUSES = [502, 504];

function isTimeout({ code, request }) {
  // Android reports OkHttp's call timeout as a network error, and puts its message in the response text.
  return TIMEOUT_CODES.includes(code) || (code === 'ERR_NETWORK' && request?.response === 'timeout');
}

/** @returns {ApiError} */
export function toApiError(error) {
  const { message, response } = error;
  if (!isAxiosError(error) || error.code === 'ERR_CANCELED')
    return { status: null, code: 'unknown', message };
  if (isTimeout(error)) return { status: null, code: 'timeout', message };
  if (!response || GATEWAY_STATUSES.includes(response.status))
    return { status: null, code: 'network', message };
  const body = response.data?.code ? response.data : { code: 'unknown', message };
  return { ...body, status: response.status };
}

/** @param {ApiError} error */
export function isAccessError(error) {
  return error.status === 403 || error.status === 404;
}

import axios, { AxiosError } from 'axios';

class ErrorResponse {
  constructor(status, data) {
    Object.assign(this, { status, data });
  }
}

export const respondWithError = (status, body) => new ErrorResponse(status, { message: 'Refused', ...body });

export function failWithNetworkError({ config }) {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

export function failWithTimeout({ config }) {
  throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED, config);
}

export const neverRespond = () => new Promise(() => {});

/**
 * Answers the requests of each axios client created afterwards. `routes` maps "GET /me" to a response body,
 * or to a function of `{ params, body, headers }` that returns one. A test can reassign `api.routes[...]`.
 */
export function installFakeApi(routes) {
  const requests = [];

  axios.defaults.adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { route, params: config.params, body, headers: { ...config.headers }, config };
    requests.push(request);

    if (!(route in routes)) console.error(`The fake API has no route "${route}"`);
    const result = await (typeof routes[route] === 'function' ? routes[route](request) : routes[route]);
    if (!(result instanceof ErrorResponse)) return { status: 200, data: result, headers: {}, config };
    throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, { ...result, config });
  };

  return { routes, getRequests: (route) => requests.filter((request) => request.route === route) };
}

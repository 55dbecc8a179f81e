import { AxiosError } from 'axios';

import { toApiError } from './apiError';

test.each([
  ['timeout', 'timeout'],
  ['Failed to connect to /192.0.2.1:443', 'network'],
])('the OkHttp failure "%s" has the code %s', (response, expectedCode) => {
  const error = new AxiosError('Network Error', AxiosError.ERR_NETWORK, {}, { response });
  expect(toApiError(error).code).toBe(expectedCode);
});

// Set both variables to run the browser tests of several clones at once.
const API_PORT = process.env.E2E_API_PORT ?? '8001';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8081';

module.exports = {
  API_PORT,
  API_URL: `http://127.0.0.1:${API_PORT}`,
  PREVIEW_PORT,
  PREVIEW_URL: `http://localhost:${PREVIEW_PORT}`,
};

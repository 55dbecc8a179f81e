/** The variables with which `expo start` also serves the browser preview. */
function getPreviewEnvironment(apiPort) {
  return { EXPO_PUBLIC_FOLDER: 'dev/preview/public', EXPO_PUBLIC_API_PORT: apiPort };
}

module.exports = { getPreviewEnvironment };

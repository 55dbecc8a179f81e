// Starts a development server and Expo together. The argument names the server's module.
const { spawn, spawnSync } = require('node:child_process');
const { setTimeout: delay } = require('node:timers/promises');
const { lanNetworkSync } = require('lan-network');

const { getPreviewEnvironment } = require('./previewEnvironment');

const POLL_INTERVAL_MS = 250;
const API_PORT = process.env.API_PORT ?? '8000';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8081';
const LAN_HOST = process.env.LAN_HOST ?? lanNetworkSync().address;
const serverModule = process.argv[2];

const environment = {
  ...process.env,
  ...getPreviewEnvironment(API_PORT),
  API_PORT,
  PREVIEW_PORT,
  LAN_HOST,
  // A phone on the same network reaches both servers at this computer's address.
  API_URL: `http://${LAN_HOST}:${API_PORT}`,
  REACT_NATIVE_PACKAGER_HOSTNAME: LAN_HOST,
};
const children = new Set();

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

function checkServerPackages() {
  const { error, status } = spawnSync('poetry', ['-P', 'server', 'run', 'python', '-c', 'import uvicorn']);
  if (error) exitWithMessage('Poetry is not on PATH. Run: pipx install poetry');
  if (status !== 0) exitWithMessage("The server's packages are missing. Run: poetry -C server install");
}

function isResponding(url) {
  return fetch(url).then(
    () => true,
    () => false,
  );
}

async function checkPortIsFree(variableName, port) {
  if (await isResponding(`http://127.0.0.1:${port}/status`)) {
    exitWithMessage(`Port ${port} is in use. Stop the program that uses it, or set ${variableName}.`);
  }
}

async function waitUntilResponding(url) {
  while (!(await isResponding(url))) await delay(POLL_INTERVAL_MS);
}

function stopChildren() {
  children.forEach((child) => child.killed || child.kill());
}

function startChild(command, commandArguments, stdin) {
  const child = spawn(command, commandArguments, { env: environment, stdio: [stdin, 'inherit', 'inherit'] });
  children.add(child);
  child.on('exit', (exitCode) => {
    if (!child.killed) process.exitCode = exitCode ?? 1;
    children.delete(child);
    stopChildren();
    if (children.size === 0) process.exit();
  });
}

async function main() {
  checkServerPackages();
  await checkPortIsFree('API_PORT', API_PORT);
  await checkPortIsFree('PREVIEW_PORT', PREVIEW_PORT);
  process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);

  startChild('poetry', ['-P', 'server', 'run', 'python', '-m', serverModule], 'ignore');
  await waitUntilResponding(`http://127.0.0.1:${API_PORT}/health`);

  // Expo owns the terminal's input, for its keyboard shortcuts.
  startChild(process.execPath, [require.resolve('expo/bin/cli'), 'start', '--port', PREVIEW_PORT], 'inherit');
  await waitUntilResponding(`http://127.0.0.1:${PREVIEW_PORT}/status`);
  console.log(`\nBrowser preview: http://localhost:${PREVIEW_PORT}/preview.html\n`);
}

main();

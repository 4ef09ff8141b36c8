import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';

const START_TIMEOUT_MS = 60_000;

export interface WebKitSession {
  /** Posts a WebDriver command, such as `url` or `actions`, and returns its value. */
  sendCommand<Value>(name: string, body: object): Promise<Value>;
  /** Runs a function body in the page and awaits its result. */
  runScript<Value>(script: string, ...scriptArguments: unknown[]): Promise<Value>;
  close(): void;
}

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function postJson(url: string, body: object) {
  const response = await fetch(url, { method: 'POST', body: JSON.stringify(body) });
  const { value } = await response.json();
  if (!response.ok) throw new Error(`${url} answered ${JSON.stringify(value)}`);
  return value;
}

async function waitUntilListening(driverUrl: string) {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await fetch(`${driverUrl}/status`).catch(() => null))) {
    if (Date.now() > deadline)
      throw new Error(`No WebKitWebDriver at ${driverUrl} after ${START_TIMEOUT_MS} ms`);
    await delay(100);
  }
}

/** Starts WebKitGTK under Xvfb, through its WebDriver server. */
export async function startWebKit(): Promise<WebKitSession> {
  const port = await findFreePort();
  const driverUrl = `http://127.0.0.1:${port}`;
  // Detached, so that the display, the driver and the browser end as one process group.
  const driver = spawn('xvfb-run', ['--auto-servernum', 'WebKitWebDriver', `--port=${port}`], {
    detached: true,
    stdio: 'ignore',
    env: { ...process.env, WEBKIT_DISABLE_COMPOSITING_MODE: '1' },
  });
  await once(driver, 'spawn');
  const close = () => void process.kill(-Number(driver.pid));

  try {
    await waitUntilListening(driverUrl);
    const capabilities = { alwaysMatch: { timeouts: { script: START_TIMEOUT_MS } } };
    const { sessionId } = await postJson(`${driverUrl}/session`, { capabilities });
    const sendCommand = (name: string, body: object) =>
      postJson(`${driverUrl}/session/${sessionId}/${name}`, body);
    return {
      sendCommand,
      runScript: (script, ...args) => sendCommand('execute/sync', { script, args }),
      close,
    };
  } catch (error) {
    close();
    throw error;
  }
}

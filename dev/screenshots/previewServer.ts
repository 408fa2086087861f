import { spawn } from 'node:child_process'
import { setTimeout as delay } from 'node:timers/promises'

const PORT = 8099
const STARTUP_TIMEOUT_MS = 120_000
const POLL_INTERVAL_MS = 500

function isServerReady(url: string): Promise<boolean> {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  )
}

/** Starts the browser preview, or uses the one at PREVIEW_URL. Disposing stops a started one. */
export async function startPreviewServer(
  expoFlags: string[] = [],
): Promise<{ url: string } & Disposable> {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, [Symbol.dispose]: () => {} }

  const url = `http://localhost:${PORT}`
  const expoArguments = ['start', 'dev', '--localhost', '--port', String(PORT), ...expoFlags]
  const server = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    env: { ...process.env, CI: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  })
  const deadline = Date.now() + STARTUP_TIMEOUT_MS
  while (!(await isServerReady(url))) {
    if (server.exitCode !== null || Date.now() > deadline) {
      server.kill()
      throw new Error(`The preview server did not start on port ${PORT}`)
    }
    await delay(POLL_INTERVAL_MS)
  }
  return { url, [Symbol.dispose]: () => server.kill() }
}

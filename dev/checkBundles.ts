// Checks the output of `expo export --source-maps`: size, and no module from dev/ or test/.
import { readFileSync, statSync } from 'node:fs'
import path from 'node:path'

const OUTPUT_DIRECTORY = 'dist'
const MAX_BYTECODE_BYTES = 5_900_000

function readOutputJson(fileName: string) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'))
}

for (const platform of ['ios', 'android']) {
  const bundleName: string = readOutputJson('metadata.json').fileMetadata[platform].bundle
  const byteCount = statSync(path.join(OUTPUT_DIRECTORY, bundleName)).size
  const sources: string[] = readOutputJson(`${bundleName}.map`).sources
  const devSources = sources.filter((source) => /^\/(dev|test)\/|^\/src\/.*\.test\./.test(source))

  // Guards the pattern above against a change in how the source map spells paths.
  if (!sources.includes('/App.tsx')) {
    throw new Error(`The ${platform} source map does not list /App.tsx`)
  }
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${devSources.join(', ')}`)
  }
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(
      `The ${platform} bundle has ${byteCount} bytes; the maximum is ${MAX_BYTECODE_BYTES}`,
    )
  }
  console.log(
    `${platform}: ${byteCount} bytes of bytecode, ${sources.length} modules, none from dev/ or test/`,
  )
}

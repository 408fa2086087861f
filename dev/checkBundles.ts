// Checks the release bundles: bytecode size, and no module from dev/ or test/. The size comes from
// an export without source maps, because only that bytecode includes its debug information.
import { readFileSync, statSync } from 'node:fs'
import path from 'node:path'

const BYTECODE_DIRECTORY = 'dist/bytecode'
const SOURCE_MAP_DIRECTORY = 'dist/source-maps'
const MAX_BYTECODE_BYTES = 5_900_000

function readJson(filePath: string) {
  return JSON.parse(readFileSync(filePath, 'utf8'))
}

function getBundlePath(exportDirectory: string, platform: string): string {
  const metadata = readJson(path.join(exportDirectory, 'metadata.json'))
  return path.join(exportDirectory, metadata.fileMetadata[platform].bundle)
}

for (const platform of ['ios', 'android']) {
  const byteCount = statSync(getBundlePath(BYTECODE_DIRECTORY, platform)).size
  const sources: string[] = readJson(`${getBundlePath(SOURCE_MAP_DIRECTORY, platform)}.map`).sources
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

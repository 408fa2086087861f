const path = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')

// Metro calls Promise.withResolvers on reload, and Node 20 does not have it.
Promise.withResolvers ??= () => {
  const resolvers = {}
  resolvers.promise = new Promise((resolve, reject) =>
    Object.assign(resolvers, { resolve, reject }),
  )
  return resolvers
}

const config = getDefaultConfig(__dirname)
config.watchFolders = [path.resolve(__dirname, '..')]
// expo-sqlite runs as WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm')

module.exports = config

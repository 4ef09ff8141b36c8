const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const tsx = require('tsx/cjs/api');

const { handleDevRequest } = tsx.require('./server/handleDevRequest.ts', __filename);

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.resolver.assetExts.push('wasm', 'woff2');
config.server.enhanceMiddleware = (middleware) => (request, response, next) =>
  handleDevRequest(request, response, () => middleware(request, response, next));

module.exports = config;

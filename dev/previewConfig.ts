import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import type { InlineConfig, ProxyOptions } from 'vite';
import babel from 'vite-plugin-babel';

// Libraries ship their browser builds as .web files. The app has none.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const DEFINITIONS = { __DEV__: 'false', global: 'globalThis', 'process.env': '{}', 'process.env.EXPO_OS': '"web"' };

function createProxy(serverUrl: string): ProxyOptions {
  return {
    target: serverUrl,
    ws: true,
    rewrite: path => path.replace(/^\/api/, ''),
    // A browser cannot set a header on a WebSocket, so the socket stand-in sends its token as the subprotocol.
    configure: proxy =>
      proxy.on('proxyReqWs', (proxyRequest, request) => {
        proxyRequest.setHeader('authorization', `Bearer ${request.headers['sec-websocket-protocol']}`);
      }),
  };
}

/** Renders the phone app in a browser. The one alias is the renderer, and dev/preview hands in the rest. */
export function createPreviewConfig(serverUrl: string): InlineConfig {
  return {
    configFile: false,
    root: fileURLToPath(new URL('preview', import.meta.url)),
    logLevel: 'error',
    plugins: [
      babel({
        include: /\/src\/.*\.tsx?$/,
        exclude: /node_modules/,
        filter: filePath => readFileSync(filePath, 'utf8').includes('react-native-reanimated'),
        babelConfig: {
          configFile: false,
          parserOpts: { plugins: ['typescript', 'jsx'] },
          plugins: ['react-native-worklets/plugin'],
        },
      }),
      react(),
    ],
    define: DEFINITIONS,
    // The default mainFields add jsnext:main, which gives moment-timezone a second moment without the Spanish locale.
    resolve: {
      alias: { 'react-native': 'react-native-web' },
      extensions: EXTENSIONS,
      mainFields: ['browser', 'module'],
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        transform: { define: DEFINITIONS },
        moduleTypes: { '.js': 'jsx' },
        shimMissingExports: true,
      },
    },
    build: {
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: { moduleTypes: { '.js': 'jsx' }, shimMissingExports: true },
    },
    server: { host: '127.0.0.1', proxy: { '/api': createProxy(serverUrl) } },
  };
}

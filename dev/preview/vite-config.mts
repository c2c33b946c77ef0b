import path from 'node:path';
import { transformAsync } from '@babel/core';
import type { Plugin as PostcssPlugin } from 'postcss';
import tailwind from 'tailwindcss';
import type { InlineConfig, Rolldown } from 'vite';
import { rnw } from 'vite-plugin-rnw';
import { PROJECT_DIRECTORY } from '../project-directory';
import { scaleFontLength } from './font-scale-css';
import { createDevicePlugin } from './host/device-plugin';

/** Scales the sizes that class names set. font-scale.ts scales inline styles. */
const fontScalePlugin: PostcssPlugin = {
  postcssPlugin: 'font-scale',
  OnceExit(root) {
    root.walkDecls(/^(font-size|line-height)$/, declaration => {
      if (/^[\d.]+(px|rem)$/.test(declaration.value)) {
        declaration.value = scaleFontLength(declaration.value);
      }
    });
  },
};

const WORKLETS_PLUGIN = 'react-native-worklets/plugin';
const RAW_WORKLETS_PATTERN =
  /react-native-reorderable-list|@gorhom\/bottom-sheet/;

/** Of the libraries, only two need their worklets compiled for a browser. */
function getBabelPlugins(id: string): string[] {
  if (RAW_WORKLETS_PATTERN.test(id)) return [WORKLETS_PLUGIN];
  return id.includes('node_modules')
    ? []
    : ['babel-plugin-react-compiler', WORKLETS_PLUGIN];
}

/** The development server pre-bundles libraries, without `getBabelPlugins`. */
const dependencyWorkletsPlugin: Rolldown.Plugin = {
  name: 'dependency-worklets',
  transform: {
    filter: { id: RAW_WORKLETS_PATTERN },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        parserOpts: { plugins: ['jsx'] },
        plugins: [WORKLETS_PLUGIN],
      });
      return result?.code;
    },
  },
};

export function createViteConfig(port: number): InlineConfig {
  return {
    configFile: false,
    root: path.join(PROJECT_DIRECTORY, 'dev', 'preview'),
    cacheDir: path.join(PROJECT_DIRECTORY, 'node_modules', '.vite'),
    clearScreen: false,
    plugins: [
      rnw({
        jsxImportSource: 'nativewind',
        // The plugin's default, plus the bottom sheet: its backdrop needs compiled worklets.
        exclude: /\/node_modules\/(?!@?react-native|@gorhom\/bottom-sheet)/,
        babel: id => ({ plugins: getBabelPlugins(id) }),
      }),
      createDevicePlugin(),
    ],
    resolve: { tsconfigPaths: true },
    optimizeDeps: { rolldownOptions: { plugins: [dependencyWorkletsPlugin] } },
    css: { postcss: { plugins: [tailwind(), fontScalePlugin] } },
    server: { port, strictPort: true, warmup: { clientFiles: ['./main.tsx'] } },
    preview: { port, strictPort: true },
    build: {
      outDir: path.join(PROJECT_DIRECTORY, '.cache', 'preview', 'build'),
      emptyOutDir: true,
      // React Navigation's warnings go by the names of components.
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
    },
  };
}

import { transformAsync } from '@babel/core';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Plugin } from 'vite';

const WORKLET_LIBRARY_PATH =
  /node_modules\/react-native-(reanimated|worklets|gesture-handler|draggable-flatlist)\/.*\.js$/;
const WORKLET_LIBRARY_CODE = /['"]worklet['"]|useAnimated|useDerivedValue/;
const APP_SOURCE_PATH = /^(?!.*node_modules).*\.tsx?$/;
const APP_WORKLET_CODE = /from 'react-native-(reanimated|worklets|gesture-handler)'/;
const CACHE_DIRECTORY = join(import.meta.dirname, '../../node_modules/.cache/worklets');

function hasWorklets(code: string, path: string): boolean {
  return (
    (WORKLET_LIBRARY_PATH.test(path) && WORKLET_LIBRARY_CODE.test(code)) ||
    (APP_SOURCE_PATH.test(path) && APP_WORKLET_CODE.test(code))
  );
}

async function transformWorklets(code: string, path: string): Promise<string> {
  const result = await transformAsync(code, {
    babelrc: false,
    configFile: false,
    filename: path,
    parserOpts: { plugins: ['jsx', 'typescript'] },
    plugins: [['react-native-worklets/plugin', { disableSourceMaps: true }]],
  });
  return result?.code ?? code;
}

/** Runs the Babel plugin that Reanimated needs, as Metro does, and caches its slow output. */
export function createWorkletsPlugin(): Plugin {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  return {
    name: 'react-native-worklets',
    enforce: 'pre',
    async transform(code, path) {
      if (!hasWorklets(code, path)) {
        return null;
      }
      const cachePath = join(CACHE_DIRECTORY, createHash('sha256').update(code).digest('hex'));
      if (!existsSync(cachePath)) {
        writeFileSync(cachePath, await transformWorklets(code, path));
      }
      return { code: readFileSync(cachePath, 'utf8'), map: null };
    },
  };
}

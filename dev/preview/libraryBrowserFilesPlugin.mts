import { existsSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import type { Plugin } from 'vite';

/** Resolves the `.web.js` variants that libraries ship. The app's own files are never swapped. */
export function createLibraryBrowserFilesPlugin(): Plugin {
  return {
    name: 'library-browser-files',
    enforce: 'pre',
    resolveId: {
      filter: { id: /^\./ },
      handler(source, importer) {
        if (!importer?.includes('/node_modules/')) {
          return null;
        }
        const basePath = resolve(dirname(importer), source).replace(/\.js$/, '');
        return [`${basePath}.web.js`, `${basePath}/index.web.js`].find(existsSync) ?? null;
      },
    },
  };
}

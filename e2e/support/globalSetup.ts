import { join } from 'node:path';
import { getDataDirectory } from '../../dev/stack/environment';
import {
  getApiProcess,
  getPracticeFactoryProcess,
  getSupportProcesses,
  runCommand,
  VITE_OPTIONS,
} from '../../dev/stack/processes';
import { createTemporaryStack } from '../../dev/stack/temporaryStack';

/** Starts the real server on an empty database, and a build of the preview. Returns the teardown. */
export default async function startStack(): Promise<() => Promise<void>> {
  const stack = await createTemporaryStack();
  const { environment, ports } = stack;
  const previewDirectory = join(getDataDirectory(stack.name), 'preview');
  const previewProcess = {
    name: 'preview',
    command: `vite preview ${VITE_OPTIONS} --outDir "${previewDirectory}" --port ${ports.preview} --logLevel silent`,
  };
  const buildArguments = ['build', ...VITE_OPTIONS.split(' '), '--outDir', previewDirectory];

  try {
    await runCommand('vite', buildArguments, environment);
    await stack.start(
      [
        getApiProcess(stack),
        ...getSupportProcesses(stack),
        getPracticeFactoryProcess(stack),
        previewProcess,
      ],
      [`${environment.PREVIEW_URL}/api/health`, `${environment.PRACTICE_FACTORY_URL}/openapi.json`],
    );
  } catch (error) {
    await stack.destroy();
    throw error;
  }
  // Test workers inherit these variables.
  Object.assign(process.env, environment);
  return stack.destroy;
}

import { useEffect, useRef, useState } from 'react';
import { detectFullStorage } from '../../services/media/imagePreparation';
import { usePlatform } from '../PlatformContext';

interface ImageTask {
  isRunning: boolean;
  /** The failure of the last task, or null. */
  error: unknown;
  /** Ignores `task` while another one runs, so that a double tap captures or saves once. */
  runTask(task: () => Promise<void>): Promise<void>;
}

/** Runs a capture screen's steps, and deletes their temporary images when the screen closes. */
export function useImageTask(): ImageTask {
  const { fileSystem } = usePlatform();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<unknown>(null);

  useEffect(
    () => () => {
      // After a failure, the next launch deletes them.
      fileSystem.deleteTemporaryImages().catch(() => {});
    },
    [fileSystem],
  );

  async function runTask(task: () => Promise<void>): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    setError(null);
    await detectFullStorage(fileSystem, task).catch(setError);
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return { isRunning, error, runTask };
}

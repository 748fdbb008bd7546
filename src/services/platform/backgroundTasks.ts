export interface BackgroundTasks {
  /** Runs `task` in the background, as often as the operating system allows. */
  schedule(task: () => Promise<void>): Promise<void>;
}

export interface Display {
  setKeepAwake(isEnabled: boolean): void;
  hideLaunchScreen(): Promise<void>;
}

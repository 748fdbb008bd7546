export interface DeviceInfo {
  /** The name under which users recognise this device, such as "Pixel 8" or "iPhone". */
  name: string;
  /** BCP 47 tags in the user's order of preference. */
  languageTags: readonly string[];
}

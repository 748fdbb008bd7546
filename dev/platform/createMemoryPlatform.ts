import type { Platform } from '../../src/services/platform/platform';
import { createHeadlessPlatform } from './createHeadlessPlatform';
import { DrawnMapView } from './DrawnMapView';
import { TextDateTimePicker } from './TextDateTimePicker';

/** The headless device, with stand-ins for the native views. */
export function createMemoryPlatform(overrides: Partial<Platform> = {}): Platform {
  return createHeadlessPlatform({
    dateTimePicker: { presentation: 'inline', Picker: TextDateTimePicker },
    maps: { View: DrawnMapView },
    ...overrides,
  });
}

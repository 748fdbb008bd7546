import { Dimensions } from 'react-native';

export const PHONE_WIDTH = 390;
export const TABLET_WIDTH = 1024;

export function setWindowWidth(width: number): void {
  Dimensions.set({ window: { width, height: 844, scale: 2, fontScale: 1 } });
}

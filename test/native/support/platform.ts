import { NativeModules, Platform } from 'react-native';

export type PhonePlatform = 'ios' | 'android';

export const PHONE_PLATFORMS: PhonePlatform[] = ['ios', 'android'];

export function setPlatform(platform: PhonePlatform): void {
  jest.replaceProperty(Platform, 'OS', platform);
}

/** Replaces only the native side of a library, so that its JavaScript runs as on a phone. */
export function registerNativeModule<Module extends object>(name: string, module: Module): Module {
  NativeModules[name] = module;
  return module;
}

import uuid from 'react-native-uuid';
import type { Platform } from '../platform/Platform';

const UUID_BYTE_COUNT = 16;

/** The library's own generator is `Math.random`, so the platform supplies the bytes. */
export function createUuid(platform: Pick<Platform, 'getRandomBytes'>): string {
  return uuid.v4({ random: Array.from(platform.getRandomBytes(UUID_BYTE_COUNT)) });
}

declare module 'fs-native-extensions' {
  /** Locks the open file exclusively, unless someone else has. */
  export function tryLock(descriptor: number): boolean;
}

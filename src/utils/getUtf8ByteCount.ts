/** Hermes has this global, but the React Native types omit it. */
declare const TextEncoder: new () => { encode: (text: string) => Uint8Array };

export function getUtf8ByteCount(text: string): number {
  return new TextEncoder().encode(text).length;
}

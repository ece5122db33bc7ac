export function getUtf8ByteCount(text: string): number {
  return new TextEncoder().encode(text).length;
}

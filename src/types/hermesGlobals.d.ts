// Hermes has these globals, but React Native's type definitions omit them.

declare class TextEncoder {
  encode(text: string): Uint8Array;
}

declare function btoa(binaryText: string): string;

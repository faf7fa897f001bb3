// The package has types, but its exports do not list them.
declare module 'vlq' {
  export function encode(integers: number[]): string;
  export function decode(text: string): number[];
}

/** Weights are compared in whole tenths: in floating point, 64.1 − 62.1 is less than 2. */
export function toTenths(kilograms: number): number {
  // Shifting the decimal digits rounds 82.55 up, where multiplying by ten may not.
  return Math.round(Number(`${kilograms.toFixed(6)}e1`));
}

export function toKilograms(tenths: number): number {
  return tenths / 10;
}

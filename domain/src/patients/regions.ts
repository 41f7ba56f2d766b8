export const REGIONS = ['region_a', 'region_b'] as const;
export type Region = (typeof REGIONS)[number];

export function isRegion(value: string): value is Region {
  return REGIONS.some((region) => region === value);
}

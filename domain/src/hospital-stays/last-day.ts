import type { HospitalStay } from './schemas';

type Ends = Pick<HospitalStay, 'discharged_on' | 'home_reading_on' | 'expected_until'>;

/** Without a discharge date, a stay has so far lasted to a reading at home, its expected end or today. */
export function lastDayInHospital({ discharged_on, home_reading_on, expected_until }: Ends, today: string): string {
  if (discharged_on) return discharged_on;
  return [home_reading_on, expected_until].reduce<string>((first, day) => (day && day < first ? day : first), today);
}

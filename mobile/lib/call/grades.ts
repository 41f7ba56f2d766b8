interface Grade {
  /** With the speech, and a little to spare. */
  neededKbit: number;
  picture: RTCRtpEncodingParameters;
}

/** What is sent, from the thinnest line to the widest. A grade is an index here, and the receiver chooses it. */
export const GRADES: Grade[] = [
  { neededKbit: 0, picture: { active: false } },
  { neededKbit: 130, picture: { active: true, maxBitrate: 30_000, scaleResolutionDownBy: 4 } },
  { neededKbit: 230, picture: { active: true, maxBitrate: 120_000, scaleResolutionDownBy: 2 } },
  { neededKbit: 400, picture: { active: true, maxBitrate: 1_200_000, scaleResolutionDownBy: 1 } },
];

export const SOUND_ONLY = 0;
/** A call starts small and grows, since a full picture would bury a thin line's first sentences. */
export const FIRST_GRADE = 1;
export const FULL_PICTURE = GRADES.length - 1;

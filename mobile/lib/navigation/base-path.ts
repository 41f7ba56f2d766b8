/** What every address begins with: `/app` in the browser's build, and otherwise nothing. */
export const BASE_PATH = process.env.EXPO_BASE_URL ?? '';

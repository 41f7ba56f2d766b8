// A browser sends only while the app is open.
export function defineBackgroundSync(_sync: () => Promise<void>): void {}

export async function scheduleBackgroundSync(): Promise<void> {}

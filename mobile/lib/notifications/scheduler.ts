export async function cancelAllNotifications(): Promise<void> {}

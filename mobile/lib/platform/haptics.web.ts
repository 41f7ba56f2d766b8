export function feel(_event: 'saved' | 'attention' | 'refused'): void {}

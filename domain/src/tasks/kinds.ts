/** Where a task came from. The app words it, so a task's `text` holds only what a person wrote, and may be empty. */
export const TASK_KINDS = ['alert', 'visit', 'manual', 'call_request', 'unread_instruction'] as const;
export type TaskKind = (typeof TASK_KINDS)[number];

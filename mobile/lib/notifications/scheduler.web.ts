import { MINUTE } from '@telehf/domain/time';

import { LONGEST_DELAY, nextFiring } from './plan';
import type { IdentifiedMessage, Message, PlannedNotification } from './types';

let plan: PlannedNotification[] = [];
let checkedUntil = Date.now();
let timer: ReturnType<typeof setTimeout> | undefined;
let reportTap: ((path: string) => void) | undefined;
let showInPage: ((messages: Message[]) => void) | undefined;
const shown = new Map<string, Notification>();

function showInSystem({ id, title, body, path }: IdentifiedMessage, options: NotificationOptions): void {
  try {
    shown.get(id)?.close();
    const notification = new Notification(title, { body, requireInteraction: true, ...options });
    notification.onclick = () => {
      window.focus();
      notification.close();
      reportTap?.(path);
    };
    shown.set(id, notification);
  } catch {
    // Browsers on phones let no page raise one. The page's own banner remains.
  }
}

function fireDue(): void {
  const now = Date.now();
  // After the computer has slept, anything older is no longer shown.
  const since = Math.max(checkedUntil, now - LONGEST_DELAY);
  const due = plan.filter(({ trigger }) => nextFiring(trigger, since) <= now);
  checkedUntil = now;
  // The tag makes one of those that several tabs raise.
  for (const message of due) showInSystem(message, { tag: `${message.id}/${new Date().toDateString()}` });
  if (due.length > 0) showInPage?.(due);

  clearTimeout(timer);
  // At least once a minute, because a timer does not follow a clock that is set.
  const wait = Math.min(MINUTE, ...plan.map(({ trigger }) => nextFiring(trigger, now) - now));
  if (plan.length > 0) timer = setTimeout(fireDue, wait);
}

/** A browser can only keep time while the page is open. */
export async function applyPlan(next: PlannedNotification[]): Promise<void> {
  // What has just fallen due is in the old plan only.
  fireDue();
  plan = next;
  fireDue();
}

/** Without a sound of its own, since the app's chime goes with it and can be muted. */
export function notifyNow(message: IdentifiedMessage): void {
  showInSystem(message, { tag: message.id, silent: true });
}

export function withdrawNotification(id: string): void {
  shown.get(id)?.close();
}

export async function cancelAllNotifications(): Promise<void> {
  plan = [];
  clearTimeout(timer);
  for (const notification of shown.values()) notification.close();
  shown.clear();
}

export function onNotificationTap(listener: (path: string) => void): () => void {
  reportTap = listener;
  return () => void (reportTap = undefined);
}

export function onDueInPage(listener: (messages: Message[]) => void): () => void {
  showInPage = listener;
  return () => void (showInPage = undefined);
}

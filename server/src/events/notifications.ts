import type { BusEvent } from './bus';

/** NOTIFY takes under 8,000 bytes, the prefix included. */
const PART_LENGTH = 7900;

/** Cuts events into NOTIFY payloads: "sender parts-to-come base64". The count also keeps equal parts from merging. */
export function toNotifications(sender: string, events: BusEvent[]): string[] {
  const encoded = Buffer.from(JSON.stringify(events)).toString('base64');
  const count = Math.ceil(encoded.length / PART_LENGTH);
  return Array.from(
    { length: count },
    (_, index) => `${sender} ${count - index - 1} ${encoded.slice(index * PART_LENGTH, (index + 1) * PART_LENGTH)}`,
  );
}

/** Gives other senders' events with their last part. PostgreSQL delivers one transaction's notifications together. */
export function createReassembler(receiver: string): (notification: string) => BusEvent[] {
  const parts: string[] = [];
  return (notification) => {
    const [sender, partsToCome, part = ''] = notification.split(' ');
    if (sender === receiver) return [];
    parts.push(part);
    if (partsToCome !== '0') return [];
    return JSON.parse(Buffer.from(parts.splice(0).join(''), 'base64').toString()) as BusEvent[];
  };
}

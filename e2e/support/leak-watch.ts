import type { BrowserContext } from '@playwright/test';

export class LeakWatch {
  private readonly lines: string[] = [];
  readonly log = { write: (line: string): void => void this.lines.push(line) };

  follow(_context: BrowserContext): void {}

  findings(): string[] {
    return [];
  }
}

// A phone app has no page, and its releases come through the store.
export function describePage(_title: string, _language: string): void {}

export function showCountInTitle(_count: number): void {}

export function guardUnsaved(_isUnsaved: () => boolean): () => void {
  return () => undefined;
}

export function noteScreenChange(_isCall: boolean): void {}

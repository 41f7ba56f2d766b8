interface Texts {
  [key: string]: string | Texts;
}

/** One subject's texts. `errors` is keyed by error code and shared by all subjects. German must match English key for key. */
export function defineTexts<English extends Texts & { errors: Record<string, string> }>(texts: {
  en: English;
  de: NoInfer<English>;
}): { en: English; de: English } {
  return texts;
}

import { defineTexts } from './define';

export const today = defineTexts({
  en: {
    greeting: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
    banner: 'Not a substitute for your doctor. Keep your own reminders.',
    due: 'Due today',
    incomplete: 'Things that are due today may be missing here, such as medication or a televisit.',
    nothingDue: 'Nothing due today.',
    nothingDueHint: 'You can record your vitals at any time.',
    vitals: 'Daily vitals',
    vitalsHint: 'Weight, blood pressure and pulse',
    recorded: 'Vitals recorded',
    recordedAt: 'Measured today at {{time}}',
    lastEntry: 'Your last entry',
    advice: {
      confirmed:
        'Your value is outside your agreed range. Your care team has been informed. If you have new complaints, contact your doctor or emergency services.',
      unconfirmed:
        'Your value is outside your agreed range. It may not have reached your care team yet. If you have new complaints, contact your doctor or emergency services.',
      name: 'Advice',
      answers: 'This is about your answers to “{{title}}”',
      entry: 'This is about the vitals you recorded',
      more: 'And {{number}} more',
      dismiss: 'I have read this',
    },
    sessionExpired:
      'Your sign-in has expired. You can still record: your entries wait on this device until you sign in again.',
    errors: {},
  },
  de: {
    greeting: { morning: 'Guten Morgen', afternoon: 'Guten Tag', evening: 'Guten Abend' },
    banner: 'Kein Ersatz für Ihre Ärztin oder Ihren Arzt. Nutzen Sie zusätzlich eigene Erinnerungen.',
    due: 'Heute fällig',
    incomplete: 'Hier kann fehlen, was heute fällig ist, etwa Medikamente oder eine Televisite.',
    nothingDue: 'Heute ist nichts fällig.',
    nothingDueHint: 'Ihre Werte können Sie jederzeit eintragen.',
    vitals: 'Tägliche Werte',
    vitalsHint: 'Gewicht, Blutdruck und Puls',
    recorded: 'Werte eingetragen',
    recordedAt: 'Heute um {{time}} gemessen',
    lastEntry: 'Ihr letzter Eintrag',
    advice: {
      confirmed:
        'Ihr Wert liegt außerhalb des vereinbarten Bereichs. Ihr Betreuungsteam wurde informiert. Wenden Sie sich bei neuen Beschwerden an Ihre Ärztin, Ihren Arzt oder den Notruf.',
      unconfirmed:
        'Ihr Wert liegt außerhalb des vereinbarten Bereichs. Er hat Ihr Betreuungsteam möglicherweise noch nicht erreicht. Wenden Sie sich bei neuen Beschwerden an Ihre Ärztin, Ihren Arzt oder den Notruf.',
      name: 'Hinweis',
      answers: 'Es geht um Ihre Antworten in „{{title}}“',
      entry: 'Es geht um Ihre eingetragenen Werte',
      more: 'Und {{number}} mehr',
      dismiss: 'Gelesen',
    },
    sessionExpired:
      'Ihre Anmeldung ist abgelaufen. Sie können weiter Werte eintragen. Gesendet werden diese erst, wenn Sie sich wieder anmelden.',
    errors: {},
  },
});

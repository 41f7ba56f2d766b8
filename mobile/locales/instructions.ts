import { defineTexts } from './define';

export const instructions = defineTexts({
  en: {
    title: 'Instructions to the patient',
    none: 'None so far',
    write: 'Send an instruction',
    text: 'Instruction',
    hint: 'It stands on the patient’s Today screen until they confirm it. They cannot reply. Unread after a day, it becomes a task. Phone if it is urgent.',
    send: 'Send',
    sent: 'Instruction sent',
    state: {
      sent: 'Not delivered yet',
      delivered: 'Delivered, not read · {{time}}',
      read: 'Read · {{time}}',
      withdrawn: 'Withdrawn · {{time}}',
      readThoughWithdrawn: 'Read, though withdrawn · {{time}}',
    },
    withdraw: 'Withdraw',
    withdrawTitle: 'Withdraw this instruction?',
    withdrawHint:
      'The patient may have seen it already, and a phone that is offline goes on showing it. Phone them if it matters.',
    errors: {
      too_many_unread: 'The patient has not confirmed the last instructions. Phone them, or withdraw one.',
      instruction_differs: 'Your earlier wording was sent after all. Close this and check it: you can withdraw it.',
      instruction_read: 'The patient has already read it. Send a correction, or phone them.',
    },
  },
  de: {
    title: 'Hinweise an die Patientin oder den Patienten',
    none: 'Bisher keine',
    write: 'Hinweis senden',
    text: 'Hinweis',
    hint: 'Er steht unter „Heute“, bis er bestätigt wird. Antworten ist nicht möglich. Bleibt er einen Tag ungelesen, wird er zur Aufgabe. Rufen Sie an, wenn es eilt.',
    send: 'Senden',
    sent: 'Hinweis gesendet',
    state: {
      sent: 'Noch nicht zugestellt',
      delivered: 'Zugestellt, ungelesen · {{time}}',
      read: 'Gelesen · {{time}}',
      withdrawn: 'Zurückgezogen · {{time}}',
      readThoughWithdrawn: 'Gelesen, obwohl zurückgezogen · {{time}}',
    },
    withdraw: 'Zurückziehen',
    withdrawTitle: 'Diesen Hinweis zurückziehen?',
    withdrawHint:
      'Er wurde vielleicht schon gesehen, und ein Gerät ohne Verbindung zeigt ihn weiter an. Rufen Sie an, wenn es darauf ankommt.',
    errors: {
      too_many_unread: 'Die letzten Hinweise sind noch unbestätigt. Rufen Sie an, oder ziehen Sie einen zurück.',
      instruction_differs:
        'Ihr früherer Wortlaut wurde doch gesendet. Schließen Sie dies, und prüfen Sie ihn: Sie können ihn zurückziehen.',
      instruction_read: 'Er wurde schon gelesen. Senden Sie eine Korrektur, oder rufen Sie an.',
    },
  },
});

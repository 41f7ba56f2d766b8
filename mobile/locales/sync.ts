import { defineTexts } from './define';

export const sync = defineTexts({
  en: {
    title: 'Sending',
    chip: 'Sync status: {{status}}',
    pending: '{{count}} pending',
    refused: '{{count}} not accepted',
    allSent: 'All sent',
    unknown: 'Storage problem',
    sendNow: 'Send now',
    waiting: 'Waiting',
    notAccepted: 'Not accepted',
    allSentTitle: 'Everything has been sent',
    allSentHint: 'Nothing is waiting on this device.',
    safeHint: 'These entries are saved on this device, and are sent by themselves when there is a connection.',
    diskFault:
      'The entries on this device could not all be read. Nothing has been removed. If this stays, please call your programme.',
    nextTry: 'Next try: {{time}}',
    heldUp: 'Waits for an earlier change to the same entry.',
    waitsForOtherDevice:
      'This changes an entry that your programme is missing. Please open the app on the device where you made it.',
    sendingAgain:
      'Your programme’s data was restored from a backup. Your recent entries are being sent again, and none will count twice. Still to go: {{count}}.',
    correct: 'Correct',
    discard: 'Discard',
    discardCheck: { title: 'Discard this?', message: 'It will never reach your care team.' },
    what: {
      vitals: { insert: 'Vitals', update: 'Change to vitals', delete: 'Deletion of vitals' },
      responses: 'Questionnaire',
      call_requests: 'Request for a call',
      instruction_receipts: 'Confirmation that you have read an instruction',
      reminders: { insert: 'New reminder', update: 'Change to a reminder', delete: 'Deletion of a reminder' },
    },
    errors: {},
  },
  de: {
    title: 'Übertragung',
    chip: 'Stand der Übertragung: {{status}}',
    pending: '{{count}} ausstehend',
    refused: '{{count}} nicht angenommen',
    allSent: 'Alles gesendet',
    unknown: 'Speicherproblem',
    sendNow: 'Jetzt senden',
    waiting: 'Wartet',
    notAccepted: 'Nicht angenommen',
    allSentTitle: 'Alles wurde gesendet',
    allSentHint: 'Auf diesem Gerät wartet nichts.',
    safeHint:
      'Diese Einträge sind auf diesem Gerät gespeichert und werden von selbst gesendet, sobald eine Verbindung besteht.',
    diskFault:
      'Die Einträge auf diesem Gerät konnten nicht alle gelesen werden. Es wurde nichts entfernt. Wenn das so bleibt, rufen Sie bitte Ihr Programm an.',
    nextTry: 'Nächster Versuch: {{time}}',
    heldUp: 'Wartet auf eine frühere Änderung am selben Eintrag.',
    waitsForOtherDevice:
      'Das betrifft einen Eintrag, der Ihrem Programm fehlt. Bitte öffnen Sie die App auf dem Gerät, auf dem Sie ihn angelegt haben.',
    sendingAgain:
      'Die Daten Ihres Programms wurden aus einer Sicherung wiederhergestellt. Ihre letzten Einträge werden noch einmal gesendet, keiner zählt doppelt. Noch offen: {{count}}.',
    correct: 'Korrigieren',
    discard: 'Verwerfen',
    discardCheck: { title: 'Wirklich verwerfen?', message: 'Ihr Betreuungsteam erhält diesen Eintrag dann nicht.' },
    what: {
      vitals: { insert: 'Messwerte', update: 'Änderung von Messwerten', delete: 'Löschung von Messwerten' },
      responses: 'Fragebogen',
      call_requests: 'Bitte um einen Anruf',
      instruction_receipts: 'Bestätigung, dass Sie einen Hinweis gelesen haben',
      reminders: {
        insert: 'Neue Erinnerung',
        update: 'Änderung einer Erinnerung',
        delete: 'Löschung einer Erinnerung',
      },
    },
    errors: {},
  },
});

import { defineTexts } from './define';

export const restore = defineTexts({
  en: {
    title: 'The server was restored from a backup',
    times: 'The backup is from {{backup}}, and was restored on {{restored}}.',
    confirmTitle: '1. Confirm who still works here',
    confirmHint:
      'Until then they cannot sign in or see an alert. Deactivate whoever has left since the backup. If a password was changed since, reset it: the old one would work again.',
    allConfirmed: 'No account is waiting any more.',
    manage: 'Reset or deactivate',
    manageFor: 'Reset or deactivate: {{name}}',
    tickAll: 'Tick all',
    confirm_zero: 'Confirm accounts',
    confirm_one: 'Confirm 1 account',
    confirm_other: 'Confirm {{count}} accounts',
    checkTitle: '2. Check what happened after {{backup}}',
    yours: {
      title: 'For you',
      enrolments:
        'Enrol patients who joined since then again. They need new access data, and their readings so far do not come back.',
      endings: 'End participations that had ended again.',
      staff: 'Add staff who joined since then, and repeat changes to names and phone numbers.',
      passwords: 'Reset the password of patients who got or chose a new one.',
    },
    team: {
      title: 'Pass on to the care team',
      alerts:
        'Alerts, tasks and rechecks that were handled may be open again, and newer tasks and rechecks are missing.',
      care: 'Changes to thresholds, clinical summaries, assignments, cover and hospital stays are missing.',
      visits: 'So are visits, cancellations, notes and the reminders that staff made.',
      instructions:
        'Instructions that were withdrawn stand on the patient’s phone again, and newer ones are gone from it.',
      readings: 'Values that staff entered are missing, and readings that they struck count again.',
      phones:
        'Phones send their last 30 days again once they connect. Phone patients whose readings stay away: they may have to sign in again.',
    },
    finish: 'Everything is checked',
    finished: 'The check after the restore is finished',
    waiting: 'Not confirmed',
    errors: {
      accounts_waiting: 'Confirm or deactivate every waiting account first.',
    },
  },
  de: {
    title: 'Der Server wurde auf eine Sicherung zurück\u00ADgesetzt',
    times: 'Die Sicherung ist vom {{backup}} und wurde am {{restored}} eingespielt.',
    confirmTitle: '1. Bestätigen Sie, wer noch hier arbeitet',
    confirmHint:
      'Bis dahin können sich diese Personen nicht anmelden und sehen keinen Alarm. Deaktivieren Sie, wer seit der Sicherung gegangen ist. Setzen Sie seither geänderte Passwörter zurück: Das alte würde wieder gelten.',
    allConfirmed: 'Kein Konto wartet mehr.',
    manage: 'Zurücksetzen oder deaktivieren',
    manageFor: 'Zurücksetzen oder deaktivieren: {{name}}',
    tickAll: 'Alle auswählen',
    confirm_zero: 'Konten bestätigen',
    confirm_one: '1 Konto bestätigen',
    confirm_other: '{{count}} Konten bestätigen',
    checkTitle: '2. Prüfen Sie, was nach dem {{backup}} geschah',
    yours: {
      title: 'Für Sie',
      enrolments:
        'Schreiben Sie erneut ein, wer seither dazukam. Dafür gibt es neue Zugangsdaten, und die bisherigen Werte kommen nicht zurück.',
      endings: 'Beenden Sie erneut jede Teilnahme, die seither endete.',
      staff: 'Legen Sie neues Personal erneut an, und wiederholen Sie Änderungen an Namen und Rufnummern.',
      passwords: 'Setzen Sie das Passwort von Patienten zurück, die ein neues bekommen oder gewählt haben.',
    },
    team: {
      title: 'Für das Team',
      alerts:
        'Bearbeitete Alarme, Aufgaben und Kontrollen können wieder offen sein, und neuere Aufgaben und Kontrollen fehlen.',
      care: 'Änderungen an Grenzwerten, Kurzübersichten, Zuteilungen, Vertretungen und Klinik\u00ADaufenthalten fehlen.',
      visits: 'Ebenso fehlen Visiten, Absagen, Notizen und Erinnerungen vom Personal.',
      instructions: 'Zurückgezogene Hinweise stehen wieder auf dem Telefon der Patienten, und neuere fehlen dort.',
      readings: 'Vom Personal eingetragene Werte fehlen, und gestrichene Messungen zählen wieder.',
      phones:
        'Die Telefone senden ihre letzten 30 Tage erneut, sobald sie verbunden sind. Rufen Sie an, wenn Werte ausbleiben: Vielleicht ist eine neue Anmeldung nötig.',
    },
    finish: 'Alles ist geprüft',
    finished: 'Die Prüfung ist abgeschlossen',
    waiting: 'Nicht bestätigt',
    errors: {
      accounts_waiting: 'Bestätigen oder deaktivieren Sie zuerst alle wartenden Konten.',
    },
  },
});

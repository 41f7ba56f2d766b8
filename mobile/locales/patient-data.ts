import { defineTexts } from './define';

export const patientData = defineTexts({
  en: {
    correct: 'Correct the enrolment',
    corrected: 'The enrolment has been corrected',
    codeHint: 'The patient signs in with it, so tell them if you change it.',
    download: 'Download all data',
    erase: 'Erase all data',
    eraseTitle: 'Erase all data of {{name}}?',
    eraseMessage:
      'The account and every reading, answer, alert, visit and note are deleted for good, and no longer count in the figures. The audit trail keeps that you did this. Earlier backups still hold the data.',
    typeCode: 'To confirm, type the code {{code}}',
    erased: 'The patient’s data has been erased',
    passwordExpired: 'Password expired',
    errors: {
      wrong_code: 'This is not the patient’s code.',
      patient_not_ended: 'End this patient’s participation first.',
    },
  },
  de: {
    correct: 'Einschreibung berichtigen',
    corrected: 'Die Einschreibung ist berichtigt',
    codeHint: 'Damit meldet sich die Person an. Teilen Sie ihr eine Änderung mit.',
    download: 'Alle Daten herunterladen',
    erase: 'Alle Daten löschen',
    eraseTitle: 'Alle Daten von {{name}} löschen?',
    eraseMessage:
      'Das Konto und alle Messwerte, Antworten, Alarme, Visiten und Notizen werden endgültig gelöscht und zählen in den Kennzahlen nicht mehr mit. Das Protokoll hält fest, dass Sie gelöscht haben. Frühere Sicherungen enthalten die Daten weiterhin.',
    typeCode: 'Geben Sie zur Bestätigung den Code {{code}} ein',
    erased: 'Die Daten wurden gelöscht',
    passwordExpired: 'Passwort abgelaufen',
    errors: {
      wrong_code: 'Das ist nicht der Code dieser Person.',
      patient_not_ended: 'Beenden Sie zuerst die Teilnahme.',
    },
  },
});

import { defineTexts } from './define';

export const clinicalSummary = defineTexts({
  en: {
    title: 'Clinical summary',
    empty: 'Nothing entered yet.',
    write: 'Write the summary',
    edit: 'Edit',
    editSummary: 'Edit the summary',
    allOptional: 'Every field is optional.',
    saved: 'Summary saved',
    changed: 'Changed {{date}} by {{name}}',
    hasChanged: '{{name}} has changed the summary since you opened it.',
    takeOver: 'Take their changes, keep mine',
    facts: {
      heart_failure_type: 'Type of heart failure',
      nyha_class: 'NYHA class',
      target_weight_kg: 'Target weight',
      medication: 'Medication',
      family_doctor: 'Family doctor',
      family_doctor_phone: 'Family doctor’s phone',
      relative: 'Relative',
      relative_phone: 'Relative’s phone',
    },
    types: {
      hfref: 'HFrEF',
      hfmref: 'HFmrEF',
      hfpef: 'HFpEF',
      hfimpef: 'HFimpEF',
    },
    errors: {
      summary_changed: 'Nothing was saved, because the summary has changed. What you typed is kept.',
    },
  },
  de: {
    title: 'Kurzübersicht',
    empty: 'Noch nichts eingetragen.',
    write: 'Eintragen',
    edit: 'Ändern',
    editSummary: 'Kurzübersicht ändern',
    allOptional: 'Alle Felder sind freiwillig.',
    saved: 'Kurzübersicht gespeichert',
    changed: 'Geändert am {{date}} von {{name}}',
    hasChanged: '{{name}} hat die Kurzübersicht inzwischen geändert.',
    takeOver: 'Änderungen übernehmen, meine behalten',
    facts: {
      heart_failure_type: 'Form der Herzinsuffizienz',
      nyha_class: 'NYHA-Klasse',
      target_weight_kg: 'Zielgewicht',
      medication: 'Medikation',
      family_doctor: 'Hausarztpraxis',
      family_doctor_phone: 'Telefon der Praxis',
      relative: 'Angehörige',
      relative_phone: 'Telefon der Angehörigen',
    },
    types: {
      hfref: 'HFrEF',
      hfmref: 'HFmrEF',
      hfpef: 'HFpEF',
      hfimpef: 'HFimpEF',
    },
    errors: {
      summary_changed:
        'Nichts wurde gespeichert, weil sich die Kurzübersicht geändert hat. Ihre Eingaben bleiben erhalten.',
    },
  },
});

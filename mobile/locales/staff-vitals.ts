import { defineTexts } from './define';

export const staffVitals = defineTexts({
  en: {
    enter: 'Enter vitals',
    enterHint:
      'For values that the patient tells you. They are judged like any other, and the patient sees them with your name.',
    savedWithAlert: 'Saved. It raised a high alert',
    strike: 'Strike',
    strikeEntry: 'Strike the entry of {{time}}',
    strikeHint:
      'It stays visible, marked, and counts in no rule, chart or trend. The 72 hours after it are judged again. Open alerts stay open.',
    reason: 'Reason',
    reasonHint: 'The patient does not see it. It goes into the FHIR export, so leave names out.',
    struck: 'Entry struck',
    struckBy: 'Struck by {{name}} ({{time}}): {{reason}}',
    undo: 'Undo strike',
    undoEntry: 'Undo strike: {{time}}',
    undoHint: 'The entry counts again and is judged again, which can raise an alert.',
    undoneBy: 'Strike undone by {{name}} ({{time}})',
    countsAgain: 'The entry counts again',
    errors: {},
  },
  de: {
    enter: 'Werte erfassen',
    enterHint:
      'Für Werte, die Ihnen durchgegeben werden. Sie werden wie alle anderen bewertet und erscheinen in der App mit Ihrem Namen.',
    savedWithAlert: 'Gespeichert. Hoher Alarm ausgelöst',
    strike: 'Streichen',
    strikeEntry: 'Eintrag streichen: {{time}}',
    strikeHint:
      'Er bleibt markiert sichtbar und zählt in keiner Regel, keinem Diagramm und keinem Trend. Die 72 Stunden danach werden neu bewertet. Offene Alarme bleiben offen.',
    reason: 'Grund',
    reasonHint: 'Nur für das Team sichtbar. Er steht auch im FHIR-Export, daher bitte ohne Namen.',
    struck: 'Eintrag gestrichen',
    struckBy: 'Gestrichen von {{name}} ({{time}}): {{reason}}',
    undo: 'Streichung aufheben',
    undoEntry: 'Streichung aufheben: {{time}}',
    undoHint: 'Der Eintrag zählt wieder und wird neu bewertet. Das kann einen Alarm auslösen.',
    undoneBy: 'Streichung aufgehoben von {{name}} ({{time}})',
    countsAgain: 'Der Eintrag zählt wieder',
    errors: {},
  },
});

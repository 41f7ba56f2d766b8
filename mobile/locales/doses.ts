import { defineTexts } from './define';

export const doses = defineTexts({
  en: {
    summary: 'Last two weeks: {{ticked}} of {{total}} ticked',
    none: 'Nothing was due in the last two weeks',
    ticked: '{{time}} ticked',
    unticked: '{{time}} not ticked',
    hint: 'Ticks arrive when the patient’s app is online. What is not ticked may still have been done.',
    noneHint: 'Reminders from the patient and from their assistant appear here.',
    byStaff: 'Set by the care team',
    byPatient: 'Set by the patient',
    caution: 'It rings once the patient’s app has been online. Ask them to keep their own reminders too.',
    errors: {},
  },
  de: {
    summary: 'Letzte zwei Wochen: {{ticked}} von {{total}} abgehakt',
    none: 'In den letzten zwei Wochen war nichts fällig',
    ticked: '{{time}} abgehakt',
    unticked: '{{time}} offen',
    hint: 'Haken kommen an, sobald die App der Person online ist. Was offen ist, kann trotzdem erledigt sein.',
    noneHint: 'Hier stehen die eigenen Erinnerungen der Person und die ihrer Assistenz.',
    byStaff: 'Vom Betreuungsteam angelegt',
    byPatient: 'Von der Person selbst angelegt',
    caution:
      'Sie erinnert, sobald die App der Person online war. Bitten Sie sie, zusätzlich eigene Erinnerungen zu nutzen.',
    errors: {},
  },
});

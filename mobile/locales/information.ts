import { defineTexts } from './define';

export const information = defineTexts({
  en: {
    title: 'Information',
    article: 'Article',
    hint: 'General information from other websites. For your own treatment, ask your doctor.',
    offline: 'You are offline. This list is from {{date}}. Articles open once you are back online.',
    none: 'No articles yet',
    noneHint: 'Your programme has not added any in your language.',
    gone: 'This article is no longer listed',
    goneHint: 'Go back to see the current list.',
    openInTab: 'Open in a new tab',
    failedHint: 'The website did not answer, or no longer has this page.',
    errors: {},
  },
  de: {
    title: 'Wissen',
    article: 'Artikel',
    hint: 'Allgemeine Informationen anderer Webseiten. Fragen Sie zu Ihrer Behandlung Ihre Ärztin oder Ihren Arzt.',
    offline: 'Sie sind offline. Diese Liste ist vom {{date}}. Artikel öffnen sich, sobald Sie wieder online sind.',
    none: 'Noch keine Artikel',
    noneHint: 'Ihr Programm hat noch keine in Ihrer Sprache eingestellt.',
    gone: 'Dieser Artikel steht nicht mehr auf der Liste',
    goneHint: 'Gehen Sie zurück zur aktuellen Liste.',
    openInTab: 'In neuem Tab öffnen',
    failedHint: 'Die Webseite antwortet nicht, oder es gibt diese Seite nicht mehr.',
    errors: {},
  },
});

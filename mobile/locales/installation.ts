import { defineTexts } from './define';

export const installation = defineTexts({
  en: {
    title: 'Put TeleHF on your home screen',
    why: 'It then opens with one tap, also without a connection.',
    install: 'Install',
    inSafari:
      'Tap the browser’s Share button, then “Add to Home Screen”. Sign in there once more, and from then on use only the icon.',
    inMenu: 'Open the browser’s menu, and choose “Install” or “Add to Home screen”.',
    hide: 'Hide this tip',
    waitsInBrowser:
      'What is waiting is kept in this browser only, which may erase it after a week. An app on your home screen cannot send it. Please open this page again as soon as you have a connection, or phone your values in.',
    leftInBrowser:
      'Have you used TeleHF in your browser before? Open it there once more, until it says “All sent”. This app cannot send what waits there.',
    errors: {},
  },
  de: {
    title: 'TeleHF auf den Startbildschirm legen',
    why: 'Dann genügt ein Tippen zum Öffnen, auch ohne Verbindung.',
    install: 'Installieren',
    inSafari:
      'Tippen Sie im Browser auf „Teilen“ und dann auf „Zum Home-Bildschirm“. Melden Sie sich dort noch einmal an, und nutzen Sie danach nur noch das Symbol.',
    inMenu: 'Öffnen Sie das Menü des Browsers, und wählen Sie „Installieren“ oder „Zum Startbildschirm hinzufügen“.',
    hide: 'Tipp ausblenden',
    waitsInBrowser:
      'Was noch wartet, liegt nur in diesem Browser, und er kann es nach einer Woche löschen. Eine App auf dem Home-Bildschirm kann es nicht senden. Bitte öffnen Sie diese Seite wieder, sobald Sie eine Verbindung haben, oder geben Sie Ihre Werte telefonisch durch.',
    leftInBrowser:
      'Haben Sie TeleHF schon im Browser genutzt? Öffnen Sie es dort noch einmal, bis „Alles gesendet“ erscheint. Was dort wartet, kann diese App nicht senden.',
    errors: {},
  },
});

import { defineTexts } from './define';

export const handOut = defineTexts({
  en: {
    language: 'The patient’s language',
    print: 'Print the hand-out',
    printInBrowser: 'To print, open TeleHF in a browser.',
    title: 'Your access to TeleHF',
    open: '1. Open the app',
    scan: 'Point your phone’s camera at the code, or type this address into your browser:',
    signIn: '2. Sign in',
    password: 'One-time password',
    ownPassword:
      'Sign in within 14 days. You then choose a password of your own. Until then, keep this sheet to yourself.',
    weigh: '3. Weigh yourself every morning',
    weighing: {
      when: 'After using the toilet, and before you eat or drink.',
      clothes: 'Without shoes, and in the same light clothes.',
      scale: 'Always on the same scale, on a hard, level floor.',
      record: 'Then record your values in the app. This works without a connection too.',
    },
    help: 'Questions? Call your care team',
    caution:
      'The app does not replace your doctor. If you have new complaints, contact your doctor or emergency services.',
    errors: {},
  },
  de: {
    language: 'Sprache des Patienten',
    print: 'Merkblatt drucken',
    printInBrowser: 'Zum Drucken öffnen Sie TeleHF bitte im Browser.',
    title: 'Ihr Zugang zu TeleHF',
    open: '1. App öffnen',
    scan: 'Richten Sie die Kamera Ihres Handys auf den Code, oder geben Sie diese Adresse im Browser ein:',
    signIn: '2. Anmelden',
    password: 'Einmalpasswort',
    ownPassword:
      'Melden Sie sich binnen 14 Tagen an. Danach wählen Sie ein eigenes Passwort. Geben Sie dieses Blatt bis dahin nicht weiter.',
    weigh: '3. Jeden Morgen wiegen',
    weighing: {
      when: 'Nach dem Toilettengang, vor dem Essen und Trinken.',
      clothes: 'Ohne Schuhe und in gleicher, leichter Kleidung.',
      scale: 'Immer auf derselben Waage, auf hartem, ebenem Boden.',
      record: 'Tragen Sie dann Ihre Werte in die App ein. Das geht auch ohne Verbindung.',
    },
    help: 'Fragen? Rufen Sie Ihr Betreuungsteam an',
    caution:
      'Die App ersetzt keinen Arztbesuch. Wenden Sie sich bei neuen Beschwerden an Ihre Arztpraxis oder den Notruf.',
    errors: {},
  },
});

import { defineTexts } from './define';

export const contact = defineTexts({
  en: {
    ask: 'Please call me',
    askHint: 'Not for emergencies',
    notForEmergencies:
      'This is not for emergencies. With chest pain or severe shortness of breath, call emergency services now.',
    explanation: 'Your care team will phone you during their working hours.',
    reason: 'What is it about? (optional)',
    send: 'Ask for a call',
    state: {
      pending: 'Your request has not arrived yet',
      refused: 'Your request was not accepted',
      arrived: 'Your request has arrived',
      handled: 'Your request has been dealt with',
    },
    next: {
      pending: 'It is saved here, and is sent by itself when there is a connection.',
      refused: 'Please phone your care team instead.',
      arrived: 'Your care team will phone you during their working hours.',
      handled: 'If you still need a call, please ask again.',
    },
    instruction: 'From your care team',
    confirm: 'I have read this',
    confirmed: 'Thank you',
    errors: {},
  },
  de: {
    ask: 'Bitte rufen Sie mich an',
    askHint: 'Nicht für Notfälle',
    notForEmergencies: 'Nicht für Notfälle. Wählen Sie bei Brustschmerzen oder starker Atemnot sofort den Notruf.',
    explanation: 'Ihr Betreuungsteam ruft Sie während seiner Arbeitszeit an.',
    reason: 'Worum geht es? (freiwillig)',
    send: 'Um Anruf bitten',
    state: {
      pending: 'Ihre Bitte ist noch nicht angekommen',
      refused: 'Ihre Bitte wurde nicht angenommen',
      arrived: 'Ihre Bitte ist angekommen',
      handled: 'Ihre Bitte wurde bearbeitet',
    },
    next: {
      pending: 'Sie ist hier gespeichert und wird von selbst gesendet, sobald eine Verbindung besteht.',
      refused: 'Bitte rufen Sie Ihr Betreuungsteam selbst an.',
      arrived: 'Ihr Betreuungsteam ruft Sie während seiner Arbeitszeit an.',
      handled: 'Wenn Sie noch einen Anruf brauchen, bitten Sie gern erneut darum.',
    },
    instruction: 'Von Ihrem Betreuungsteam',
    confirm: 'Ich habe es gelesen',
    confirmed: 'Danke',
    errors: {},
  },
});

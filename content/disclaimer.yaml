# Raise the version whenever the text changes: everyone is then asked to accept it again.
version: 1
text:
  en: |
    This app is part of your heart failure care programme. It does not replace regular consultation and treatment by a doctor or therapist, and it makes no diagnosis.

    Talk to your treating doctor before you make any medical decision. If you have new complaints or complications, see a doctor promptly. In an emergency, call the emergency services. Do not wait for an answer from the app.

    Do not rely only on the app's reminders and information. Keep your own reminders as well.

    The values and answers that you record are sent to the programme's eHealth platform, where your care team can see them. Without a connection they wait on your device, and nobody sees them until they have been sent.
  de: |
    Diese App gehört zu Ihrem Versorgungsprogramm bei Herzschwäche. Sie ersetzt nicht die regelmäßige ärztliche oder therapeutische Beratung und Behandlung, und sie stellt keine Diagnose.

    Sprechen Sie vor jeder medizinischen Entscheidung mit Ihrer behandelnden Ärztin oder Ihrem Arzt. Suchen Sie bei neuen Beschwerden oder Komplikationen umgehend ärztliche Hilfe. Wählen Sie im Notfall den Notruf. Warten Sie nicht auf eine Antwort der App.

    Verlassen Sie sich nicht allein auf die Erinnerungen und Informationen der App. Nutzen Sie zusätzlich eigene Erinnerungen.

    Ihre Werte und Antworten werden an die eHealth-Plattform des Programms übertragen, wo Ihr Betreuungsteam sie sehen kann. Ohne Verbindung warten sie auf Ihrem Gerät, und bis zur Übertragung sieht sie niemand.

# These questions and their points are TeleHF's own. They have NOT been clinically validated:
# a clinician of the programme has to approve or replace them.
#
# Raise a questionnaire's version with every change to it. The new version applies to what falls due afterwards.
# To withdraw a questionnaire, set active to false.
#
# score_map gives the points for each answer. For a number or a scale, it names the values from which they apply.
# A sum of alert_score or more raises a high alert.
questionnaires:
  - key: weekly-symptoms
    version: 1
    active: true
    schedule: weekly # daily, weekly or once
    alert_score: 6
    title:
      en: Weekly symptom check
      de: Wöchentliche Fragen zum Befinden
    note:
      en: These questions are not a clinically validated test. In an emergency, call the emergency services.
      de: Diese Fragen sind kein klinisch geprüfter Test. Wählen Sie im Notfall den Notruf.
    questions:
      - key: breathlessness
        type: single_choice
        text:
          en: In the last 7 days, when were you short of breath?
          de: Wann hatten Sie in den letzten 7 Tagen Atemnot?
        options:
          - value: never
            text:
              en: Not at all
              de: Gar nicht
          - value: effort
            text:
              en: Only with effort, such as stairs
              de: Nur bei Anstrengung, etwa auf der Treppe
          - value: light_tasks
            text:
              en: With light tasks, such as dressing
              de: Bei leichten Tätigkeiten, etwa beim Anziehen
          - value: rest
            text:
              en: Even at rest
              de: Sogar in Ruhe
        score_map: { never: 0, effort: 1, light_tasks: 3, rest: 6 }

      - key: woke_breathless
        type: yes_no
        text:
          en: In the last 7 days, did you wake at night short of breath?
          de: Sind Sie in den letzten 7 Tagen nachts mit Atemnot aufgewacht?
        score_map: { 'yes': 3, 'no': 0 }

      - key: pillows
        type: number
        text:
          en: How many pillows do you need to breathe well in bed?
          de: Wie viele Kissen brauchen Sie, um im Bett gut zu atmen?
        min: 0
        max: 10
        score_map: { 0: 0, 2: 1, 3: 2 }

      - key: swelling
        type: single_choice
        text:
          en: Are your feet, ankles or legs swollen?
          de: Sind Ihre Füße, Knöchel oder Beine geschwollen?
        options:
          - value: none
            text:
              en: 'No'
              de: Nein
          - value: same
            text:
              en: Yes, but no worse than last week
              de: Ja, aber nicht stärker als letzte Woche
          - value: more
            text:
              en: Yes, and worse than last week
              de: Ja, und stärker als letzte Woche
        score_map: { none: 0, same: 1, more: 3 }

      - key: tiredness
        type: scale
        text:
          en: How tired were you in the last 7 days?
          de: Wie erschöpft waren Sie in den letzten 7 Tagen?
        min: 1
        max: 5
        min_label:
          en: Not tired
          de: Gar nicht
        max_label:
          en: Too tired for everyday tasks
          de: Zu erschöpft für den Alltag
        score_map: { 1: 0, 3: 1, 4: 2, 5: 3 }

      - key: chest_pain_or_fainting
        type: yes_no
        text:
          en: In the last 7 days, did you have chest pain, or did you faint?
          de: Hatten Sie in den letzten 7 Tagen Brustschmerzen oder eine Ohnmacht?
        score_map: { 'yes': 6, 'no': 0 }

      - key: missed_medicine
        type: yes_no
        text:
          en: In the last 7 days, did you miss any of your heart medicines?
          de: Haben Sie in den letzten 7 Tagen Herzmedikamente ausgelassen?
        score_map: { 'yes': 2, 'no': 0 }

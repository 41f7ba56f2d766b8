# Links to public pages for patients, under summaries of our own. Patients see those in their language, in this order.
# The addresses have not been checked: open each one, and have a clinician approve it, before patients use the app.
articles:
  - id: warning-signs
    language: en
    title: Warning signs
    summary: Which changes mean that you should call your doctor or nurse, and which are an emergency.
    url: https://www.heartfailurematters.org/warning-signs/warning-signs/

  - id: home-monitoring
    language: en
    title: Checking yourself at home
    summary: Why your weight, pulse and blood pressure matter, and how to keep track of them each day.
    url: https://medlineplus.gov/ency/patientinstructions/000113.htm

  - id: after-hospital
    language: en
    title: Home from hospital
    summary: How to look after yourself in the first weeks, from food and medicines to when to call for help.
    url: https://medlineplus.gov/ency/patientinstructions/000114.htm

  - id: salt-and-fluids
    language: en
    title: Salt, fluids and water tablets
    summary: Why your body holds on to water, where salt hides in food, and what water tablets do.
    url: https://medlineplus.gov/ency/patientinstructions/000112.htm

  - id: herzschwaeche
    language: de
    title: Herzschwäche verstehen
    summary: Wie eine Herzschwäche entsteht, woran Sie sie bemerken und wie sie behandelt wird.
    url: https://www.gesundheitsinformation.de/herzschwaeche.html

  - id: ueberblick
    language: de
    title: Herzschwäche im Überblick
    summary: Beschwerden, Ursachen und Behandlung, kurz erklärt vom Gesundheitsportal des Bundes.
    url: https://gesund.bund.de/herzschwaeche

import type { LegalTexts } from '../schemas.js';

export const de: LegalTexts = {
  privacy: {
    title: 'Datenschutz',
    summary:
      'Wir verkaufen deine Daten nie. Marken sehen nur anonyme Summen. Du kannst alles in der App exportieren oder löschen.',
    sections: [
      {
        heading: 'Was wir speichern',
        body: 'E-Mail-Adresse, Name, Nutzername, Sprache und Land sowie Wohngegend und Altersgruppe, wenn du sie angibst. Außerdem Spiele, Umfrageantworten, Coupons, verschenkte Coupons, Einkaufsliste, Besuche, Meldungen und gesehene Angebote. Bei Partnern auch Marke, Filialen, Katalog, Uploads und Rechnungen. Kartennummern erreichen uns nie.',
      },
      {
        heading: 'Wozu',
        body: 'Für den Dienst, für den du dich registriert hast: Anmeldung, Reihenfolge der Angebote, Ausgabe und Einlösung von Coupons und Abrechnung mit Partnern. Außerdem verhindern wir damit Betrug. Alles wird verschlüsselt übertragen.',
      },
      {
        heading: 'Dein Standort',
        body: 'Wenn du es erlaubst, suchen wir mit deinem Standort nach Angeboten in der Nähe. Unsere Server speichern und protokollieren ihn nicht. Du kannst stattdessen eine Stadt wählen.',
      },
      {
        heading: 'Was andere sehen',
        body: 'Marken sehen Zahlen, nie deine Identität. Gruppen unter 10 Personen werden ausgeblendet. An der Kasse ist nur der Gewinn zu sehen. Beim Verschenken sehen beide Seiten Name und Nutzername der anderen.',
      },
      {
        heading: 'Wer uns hilft',
        body: 'Unsere Anbieter für Hosting, E-Mail und Mitteilungen verarbeiten Daten nur nach unserer Weisung. Apple ist beteiligt, wenn du dich mit Apple anmeldest, ein Zahlungsanbieter, wenn du als Partner eine Karte hinterlegst.',
      },
      {
        heading: 'Wie lange',
        body: 'Bis du dein Konto löschst. Einlösungen, Schenkungen und Rechnungen bleiben danach ohne Bezug zu dir erhalten. Ein verschlüsselter Fingerabdruck deiner E-Mail-Adresse bleibt 24 Stunden nach deinem letzten Spiel, damit das Tageslimit gilt, und wird dann entfernt.',
      },
      {
        heading: 'Deine Rechte',
        body: 'Im Profil kannst du Angaben berichtigen, Daten exportieren und dein Konto löschen. Du kannst einer Nutzung deiner Daten schriftlich widersprechen oder dich bei deiner Datenschutzbehörde beschweren.',
      },
    ],
  },
  rules: {
    title: 'Spielregeln',
    summary: 'Die Teilnahme ist kostenlos. Ein Kauf ist nicht nötig und erhöht deine Chancen nicht.',
    sections: [
      {
        heading: 'Wer mitspielen darf',
        body: 'Alle ab 18 Jahren mit genau einem Perkade-Konto, wo solche Spiele erlaubt sind. Jedes Angebot kannst du einmal in 24 Stunden spielen.',
      },
      {
        heading: 'Veranstalter',
        body: 'Die im Angebot genannte Marke ist Veranstalterin und bezahlt die Gewinne. Apple und Google sind keine Sponsoren und in keiner Weise beteiligt.',
      },
      {
        heading: 'So gewinnst du',
        body: 'Jedes Angebot zeigt vor dem Spiel Aufgabe, Chance, Restbestand, Zeitraum und Filialen. Unser Server entscheidet: Du löst die Aufgabe rechtzeitig, es wird mit der genannten Chance gelost, und ein Coupon muss übrig sein.',
      },
      {
        heading: 'Dein Coupon',
        body: 'Der Coupon landet sofort in deiner Wallet. Er gilt einmal, in den genannten Filialen, bis zum Ablauf und zu den gezeigten Bedingungen. Eine Barauszahlung gibt es nicht. Er bleibt nach dem Ende des Angebots gültig, außer die Marke schließt ihr Konto.',
      },
      {
        heading: 'Coupon verschenken',
        body: 'Ein aktiver Coupon lässt sich einmal an ein anderes Mitglied verschenken. Er behält sein Ablaufdatum und bekommt einen neuen Code. Coupons dürfen nicht verkauft werden.',
      },
      {
        heading: 'Fair spielen',
        body: 'Automatisiertes Spielen und Mehrfachkonten sind verboten. Irreführende, anstößige oder rechtswidrige Angebote werden entfernt. Auf der Seite eines Angebots kannst du es melden oder die Marke ausblenden.',
      },
    ],
  },
  deletion: {
    title: 'Konto löschen',
    summary: 'Du kannst dein Perkade-Konto und seine Daten jederzeit in der App löschen.',
    sections: [
      {
        heading: 'In der App',
        body: 'Öffne das Profil, wähle „Konto löschen“ und bestätige zweimal. Die Löschung gilt sofort und ist endgültig. Für eine Kopie wähle vorher „Daten exportieren“.',
      },
      {
        heading: 'Ohne die App',
        body: 'Schreib von der E-Mail-Adresse deines Kontos an den Kontakt unten, dann löschen wir es für dich.',
      },
      {
        heading: 'Was gelöscht wird',
        body: 'Profil, Spiele, Liste, Besuche, Uploads und ungenutzte Coupons. Verschenkte Coupons bleiben gültig. Gehört dir eine Marke, enden ihre Aktionen, ihre Filialen schließen und die Coupons ihrer Kunden verfallen. Offene Gebühren müssen vorher bezahlt sein.',
      },
      {
        heading: 'Was bleibt',
        body: 'Anonyme Summen, Einlösungen, Schenkungen und Rechnungen ohne Bezug zu dir. Ein verschlüsselter Fingerabdruck deiner E-Mail-Adresse bleibt 24 Stunden nach deinem letzten Spiel und wird dann entfernt.',
      },
    ],
  },
  operatorHeading: 'Betreiber und Kontakt',
};

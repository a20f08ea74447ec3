import type { Catalogue } from './en';

export const de: Catalogue = {
  appName: 'Benchtag',
  action: {
    back: 'Zurück',
    close: 'Schließen',
    cancel: 'Abbrechen',
    save: 'Speichern',
    edit: 'Bearbeiten',
    delete: 'Löschen',
    undo: 'Rückgängig',
    dismiss: 'Verstanden',
    tryAgain: 'Erneut versuchen',
    toOrders: 'Zu den Aufträgen',
    clearSearch: 'Suche löschen',
  },
  status: {
    all: 'Alle',
    pending: 'Offen',
    in_process: 'In Arbeit',
    completed: 'Fertig',
    problem: 'Problem',
    change: 'Status ändern',
  },
  orders_one: '{{count}} Auftrag',
  orders_other: '{{count}} Aufträge',
  list: {
    add: 'Auftrag anlegen',
    search: 'Aufträge suchen',
    searchHint: 'Name, Leistung, Nr.',
    filter: 'Nach Status filtern',
    empty: 'Noch keine Aufträge',
    emptyBody: 'Jeder Auftrag im Blick, von der Annahme bis zum Abschluss.',
    addFirst: 'Ersten Auftrag anlegen',
    noMatches: 'Keine passenden Aufträge',
    clearFilters: 'Filter zurücksetzen',
  },
  field: {
    customerName: 'Kundenname',
    serviceType: 'Leistung',
    estimatedCost: 'Geschätzter Preis',
    note: 'Notiz',
  },
  form: {
    newOrder: 'Neuer Auftrag',
    editOrder: 'Auftrag {{number}} bearbeiten',
    more: 'Mehr',
    saveAndAdd: 'Speichern & neu',
    recentTypes: 'Zuletzt verwendet',
    heldBack: 'Noch nicht gespeichert, folgt als Nächstes im Formular:',
  },
  problem: {
    nameMissing: 'Geben Sie den Kundennamen ein.',
    notANumber: 'Geben Sie den Preis als Zahl ein, etwa {{example}}.',
    negative: 'Der Preis darf nicht negativ sein.',
    tooManyDecimals: 'Höchstens zwei Nachkommastellen. Tausender brauchen kein Trennzeichen.',
    badGroups: 'Prüfen Sie die Trennzeichen. Nur ein Dezimalzeichen, wie in {{example}}.',
    tooLarge: 'Der Preis darf höchstens {{highest}} betragen.',
  },
  discard: {
    question: 'Eingaben verwerfen? Sie wurden nicht gespeichert.',
    keep: 'Weiter bearbeiten',
    confirm: 'Verwerfen',
  },
  order: {
    title: 'Auftrag {{number}}',
    created: 'Angelegt {{date}}',
    menu: 'Auftragsmenü',
    customer: 'Kunde',
    confirmDelete: 'Auftrag {{number}} löschen? Das lässt sich nicht rückgängig machen.',
  },
  timeline: {
    title: 'Verlauf',
    created: 'Auftrag angelegt',
    status: 'Status:',
    customerName: 'Name geändert:',
    serviceType: 'Leistung geändert:',
    estimatedCost: 'Preis geändert:',
    note: 'Notiz geändert:',
    none: '(leer)',
    noteField: 'Notiz im Verlauf',
    addNote: 'Notiz hinzufügen',
    noteMissing: 'Geben Sie zuerst eine Notiz ein.',
  },
  toast: {
    created: 'Auftrag {{number}} gespeichert',
    deleted: 'Auftrag {{number}} gelöscht',
    moved: 'Auftrag {{number}}: {{status}}',
  },
  failure: {
    writeFailed:
      'Speichern fehlgeschlagen. Geben Sie Speicherplatz frei und versuchen Sie es erneut.',
    restartNeeded:
      'Speichern fehlgeschlagen. Schließen Sie Benchtag ganz und öffnen Sie es wieder.',
    timelineDamaged:
      'Der Verlauf dieses Auftrags ist beschädigt, daher lässt sich der Auftrag nicht ändern. Sie können ihn noch ansehen oder löschen.',
    timelineUnreadable:
      'Der Verlauf dieses Auftrags ließ sich nicht lesen. Es wurde nichts geändert.',
    timelineFull:
      'Der Verlauf dieses Auftrags ist voll. Legen Sie für weitere Arbeiten einen neuen Auftrag an.',
  },
  settings: {
    title: 'Einstellungen',
    theme: 'Darstellung',
    system: 'System',
    light: 'Hell',
    dark: 'Dunkel',
    language: 'Sprache',
    currency: 'Währung',
    searchCurrencies: 'Währung suchen',
    noCurrencies: 'Keine passende Währung',
    notConverted:
      'Beträge werden nicht umgerechnet. Jeder Auftrag behält seinen Betrag und zeigt die neue Währung.',
    about: 'Über die App',
    privacy: 'Ihre Aufträge bleiben auf diesem Gerät.',
  },
  damage: {
    pagesTitle: 'Einige Aufträge sind nicht lesbar',
    pages:
      'Die Aufträge {{ranges}} sind beschädigt und werden nicht angezeigt. Ihre Daten bleiben unverändert, deinstallieren Sie Benchtag daher nicht. Die übrigen Aufträge sind sicher, und Sie können weiterarbeiten.',
    range: '{{first}} bis {{last}}',
    settingsTitle: 'Einstellungen sind nicht lesbar',
    settings:
      'Ihre Aufträge sind sicher. Prüfen Sie Sprache, Darstellung und Währung in den Einstellungen.',
    recentTypesTitle: 'Vorschläge sind nicht lesbar',
    recentTypes:
      'Ihre Aufträge sind sicher. Leistungen werden wieder vorgeschlagen, sobald Sie sie verwenden.',
  },
  blocked: {
    readFailedTitle: 'Ihre Aufträge ließen sich nicht öffnen',
    readFailed:
      'Es wurde nichts geändert oder gelöscht. Hilft ein neuer Versuch nicht, schließen Sie Benchtag und öffnen Sie es wieder. Nicht deinstallieren: Das löscht Ihre Aufträge.',
    newerFormatTitle: 'Bitte Benchtag aktualisieren',
    newerFormat:
      'Eine neuere Version hat diese Aufträge gespeichert. Sie sind sicher, und diese Version ändert sie nicht. Installieren Sie das Update, ohne die App zu deinstallieren.',
    openElsewhereTitle: 'Benchtag ist schon geöffnet',
    openElsewhere:
      'Ihre Aufträge sind in einem anderen Tab oder Fenster sicher. Arbeiten Sie dort weiter oder schließen Sie es, um hier fortzufahren.',
    insecureAddressTitle: 'Diese Adresse ist nicht sicher',
    insecureAddress:
      'Der Browser kann Ihre Aufträge hier nicht schützen. Öffnen Sie Benchtag über localhost oder eine https-Adresse.',
    crashTitle: 'Ein Fehler ist aufgetreten',
    crash: 'Benchtag konnte diese Ansicht nicht anzeigen. Alles Gespeicherte ist sicher.',
    orderNotFoundTitle: 'Auftrag nicht gefunden',
    orderNotFound: 'Er wurde vielleicht gelöscht. Ihre übrigen Aufträge sind sicher.',
    pageNotFoundTitle: 'Seite nicht gefunden',
    pageNotFound: 'Unter dieser Adresse gibt es in Benchtag nichts.',
  },
};

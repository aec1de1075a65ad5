/** Text that the system shows outside the app. The translations are model-written. */
export interface NativeStrings {
  calendarPermission: string;
  faceIdPermission: string;
  /** The widget gallery entry of the Android small widget and of both iOS sizes. */
  smallWidgetName: string;
  smallWidgetDescription: string;
  mediumWidgetName: string;
  mediumWidgetDescription: string;
}

// Expo writes these values without escaping, so they must not contain `"`.
export const NATIVE_STRINGS = {
  en: {
    calendarPermission:
      'Your calendar is read to import busy time. Events are never changed and stay on this device.',
    faceIdPermission: 'Face ID unlocks the app and keeps your week private.',
    smallWidgetName: 'Free time',
    smallWidgetDescription: 'Your free hours per week at a glance.',
    mediumWidgetName: 'Free time by day',
    mediumWidgetDescription: 'Free time on weekdays and weekends, with your goal.',
  },
  sk: {
    calendarPermission:
      'Z kalendára sa importuje obsadený čas. Udalosti sa nikdy nemenia a zostávajú v tomto zariadení.',
    faceIdPermission: 'Face ID odomyká aplikáciu a chráni súkromie tvojho týždňa.',
    smallWidgetName: 'Voľný čas',
    smallWidgetDescription: 'Tvoje voľné hodiny za týždeň na prvý pohľad.',
    mediumWidgetName: 'Voľný čas podľa dní',
    mediumWidgetDescription: 'Voľný čas v pracovné dni a cez víkend spolu s tvojím cieľom.',
  },
  cs: {
    calendarPermission:
      'Z kalendáře se importuje obsazený čas. Události se nikdy nemění a zůstávají v tomto zařízení.',
    faceIdPermission: 'Face ID odemyká aplikaci a chrání soukromí tvého týdne.',
    smallWidgetName: 'Volný čas',
    smallWidgetDescription: 'Tvé volné hodiny za týden na první pohled.',
    mediumWidgetName: 'Volný čas podle dnů',
    mediumWidgetDescription: 'Volný čas ve všední dny a o víkendu spolu s tvým cílem.',
  },
  de: {
    calendarPermission:
      'Dein Kalender wird gelesen, um belegte Zeiten zu importieren. Termine werden nie geändert und bleiben auf diesem Gerät.',
    faceIdPermission: 'Face ID entsperrt die App und hält deine Woche privat.',
    smallWidgetName: 'Freie Zeit',
    smallWidgetDescription: 'Deine freien Stunden pro Woche auf einen Blick.',
    mediumWidgetName: 'Freie Zeit pro Tag',
    mediumWidgetDescription: 'Freie Zeit an Werktagen und am Wochenende, mit deinem Ziel.',
  },
  es: {
    calendarPermission:
      'Tu calendario se lee para importar el tiempo ocupado. Los eventos nunca se modifican y se quedan en este dispositivo.',
    faceIdPermission: 'Face ID desbloquea la app y mantiene tu semana en privado.',
    smallWidgetName: 'Tiempo libre',
    smallWidgetDescription: 'Tus horas libres por semana de un vistazo.',
    mediumWidgetName: 'Tiempo libre por día',
    mediumWidgetDescription: 'Tiempo libre entre semana y en fin de semana, con tu objetivo.',
  },
  fr: {
    calendarPermission:
      'Votre calendrier est lu pour importer le temps occupé. Les événements ne sont jamais modifiés et restent sur cet appareil.',
    faceIdPermission: 'Face ID déverrouille l’app et garde votre semaine privée.',
    smallWidgetName: 'Temps libre',
    smallWidgetDescription: 'Vos heures libres par semaine en un coup d’œil.',
    mediumWidgetName: 'Temps libre par jour',
    mediumWidgetDescription: 'Le temps libre en semaine et le week-end, avec votre objectif.',
  },
  it: {
    calendarPermission:
      'Il calendario viene letto per importare il tempo occupato. Gli eventi non vengono mai modificati e restano su questo dispositivo.',
    faceIdPermission: 'Face ID sblocca l’app e mantiene privata la tua settimana.',
    smallWidgetName: 'Tempo libero',
    smallWidgetDescription: 'Le tue ore libere a settimana a colpo d’occhio.',
    mediumWidgetName: 'Tempo libero al giorno',
    mediumWidgetDescription:
      'Il tempo libero nei giorni feriali e nel weekend, con il tuo obiettivo.',
  },
  pl: {
    calendarPermission:
      'Kalendarz jest odczytywany, aby zaimportować zajęty czas. Wydarzenia nigdy nie są zmieniane i pozostają na tym urządzeniu.',
    faceIdPermission: 'Face ID odblokowuje aplikację i chroni prywatność Twojego tygodnia.',
    smallWidgetName: 'Czas wolny',
    smallWidgetDescription: 'Twoje wolne godziny w tygodniu na pierwszy rzut oka.',
    mediumWidgetName: 'Czas wolny według dni',
    mediumWidgetDescription: 'Czas wolny w dni robocze i w weekend oraz Twój cel.',
  },
  pt: {
    calendarPermission:
      'O calendário é lido para importar o tempo ocupado. Os eventos nunca são alterados e ficam neste dispositivo.',
    faceIdPermission: 'O Face ID desbloqueia o acesso e mantém a sua semana privada.',
    smallWidgetName: 'Tempo livre',
    smallWidgetDescription: 'As suas horas livres por semana num relance.',
    mediumWidgetName: 'Tempo livre por dia',
    mediumWidgetDescription: 'Tempo livre nos dias úteis e no fim de semana, com a sua meta.',
  },
} satisfies Record<string, NativeStrings>;

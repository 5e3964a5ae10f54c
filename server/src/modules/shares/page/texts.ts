import { LANGUAGES, type Language } from '@porchplate/contract';

const en = {
  title: 'Live location',
  heading: (name: string): string => `${name} is sharing their location`,
  live: 'Live',
  paused: 'Paused',
  starting: 'Starting',
  updated: (age: string): string => `Updated ${age}`,
  pausedHint: (name: string): string => `Sharing pauses while Porchplate isn’t open on ${name}’s phone.`,
  waitingTitle: 'Waiting for a position',
  waitingBody: 'It usually shows up within a few seconds.',
  concealedTitle: 'In a private area',
  concealedBody: 'The exact spot is hidden here to protect someone’s address. It shows again once they move on.',
  positionTitle: 'Latest position',
  areaTitle: (areaName: string): string => `Around ${areaName}`,
  areaCredit: 'Place names © OpenStreetMap contributors and GeoNames',
  accuracy: (distance: string): string => `Accurate to about ${distance}`,
  openMap: 'See it on a map',
  remaining: (duration: string): string => `Sharing ends in ${duration}`,
  footer: 'This page updates by itself. Anyone with the link can see it until sharing ends.',
  endedTitle: 'Sharing ended',
  endedBody: 'This link no longer shows a location. Ask for a new one if you still need it.',
  endedFooter: 'Porchplate erases the position as soon as sharing ends.',
};

export type SharePageTexts = typeof en;

const es: SharePageTexts = {
  title: 'Ubicación en directo',
  heading: name => `${name} comparte su ubicación`,
  live: 'En directo',
  paused: 'En pausa',
  starting: 'Empezando',
  updated: age => `Actualizada ${age}`,
  pausedHint: name => `La ubicación se pausa mientras Porchplate no está abierta en el teléfono de ${name}.`,
  waitingTitle: 'Esperando una posición',
  waitingBody: 'Suele aparecer en unos segundos.',
  concealedTitle: 'En una zona privada',
  concealedBody: 'Aquí ocultamos el punto exacto para proteger una dirección. Volverá a verse cuando se aleje.',
  positionTitle: 'Última posición',
  areaTitle: areaName => `Por ${areaName}`,
  areaCredit: 'Nombres de lugares © colaboradores de OpenStreetMap y GeoNames',
  accuracy: distance => `Precisión de unos ${distance}`,
  openMap: 'Ver en un mapa',
  remaining: duration => `Dejará de compartirse en ${duration}`,
  footer: 'Esta página se actualiza sola. Cualquiera con el enlace puede verla mientras se comparta.',
  endedTitle: 'Ya no se comparte',
  endedBody: 'Este enlace ya no muestra una ubicación. Pide uno nuevo si aún lo necesitas.',
  endedFooter: 'Porchplate borra la posición en cuanto deja de compartirse.',
};

export const TEXTS_BY_LANGUAGE: Record<Language, SharePageTexts> = { en, es };

/** Browsers list the languages of Accept-Language in order of preference. */
export function selectLanguage(acceptLanguage = ''): Language {
  const primaryTags = acceptLanguage.split(',').map(range => range.trim().toLowerCase().split(/[-;]/)[0]);
  return primaryTags.flatMap(tag => LANGUAGES.filter(language => language === tag))[0] ?? 'en';
}

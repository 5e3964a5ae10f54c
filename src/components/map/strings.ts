export const en = {
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  recentre: 'Recentre the map',
  north: 'N',
  legend: 'Simplified map without streets. North is up. Each square is {{distance}} wide.',
};

export const es: typeof en = {
  zoomIn: 'Acercar',
  zoomOut: 'Alejar',
  recentre: 'Volver a centrar el mapa',
  north: 'N',
  legend: 'Mapa simplificado sin calles. El norte está arriba. Cada cuadrado mide {{distance}} de ancho.',
};

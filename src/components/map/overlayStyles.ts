import type { Colors } from '../../theme';

const AREA_FILL_ALPHA_HEX = '2E';

export function getAreaStyle(colors: Colors): { fillColor: string; strokeColor: string; strokeWidth: number } {
  return { fillColor: `${colors.brand}${AREA_FILL_ALPHA_HEX}`, strokeColor: colors.brand, strokeWidth: 2 };
}

export function getRouteStyle(colors: Colors): { strokeColor: string; strokeWidth: number } {
  return { strokeColor: colors.info, strokeWidth: 5 };
}

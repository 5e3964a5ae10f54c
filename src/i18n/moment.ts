import 'moment/locale/es';
// This build holds the zone rules of ten years around its release, at a sixth of the full size.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

// Importing a locale makes it the global one.
moment.locale('en');

export { moment };

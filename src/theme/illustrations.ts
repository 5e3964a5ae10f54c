import bell from '../../assets/illustrations/bell.webp';
import bread from '../../assets/illustrations/bread.webp';
import calendar from '../../assets/illustrations/calendar.webp';
import camera from '../../assets/illustrations/camera.webp';
import celebration from '../../assets/illustrations/celebration.webp';
import chat from '../../assets/illustrations/chat.webp';
import cupcake from '../../assets/illustrations/cupcake.webp';
import curry from '../../assets/illustrations/curry.webp';
import dumpling from '../../assets/illustrations/dumpling.webp';
import envelope from '../../assets/illustrations/envelope.webp';
import heart from '../../assets/illustrations/heart.webp';
import hourglass from '../../assets/illustrations/hourglass.webp';
import house from '../../assets/illustrations/house.webp';
import map from '../../assets/illustrations/map.webp';
import noodles from '../../assets/illustrations/noodles.webp';
import pan from '../../assets/illustrations/pan.webp';
import pancakes from '../../assets/illustrations/pancakes.webp';
import pasta from '../../assets/illustrations/pasta.webp';
import pie from '../../assets/illustrations/pie.webp';
import pin from '../../assets/illustrations/pin.webp';
import pizza from '../../assets/illustrations/pizza.webp';
import plate from '../../assets/illustrations/plate.webp';
import plug from '../../assets/illustrations/plug.webp';
import pot from '../../assets/illustrations/pot.webp';
import salad from '../../assets/illustrations/salad.webp';
import search from '../../assets/illustrations/search.webp';
import shield from '../../assets/illustrations/shield.webp';
import skewer from '../../assets/illustrations/skewer.webp';
import taco from '../../assets/illustrations/taco.webp';

export const ILLUSTRATIONS = {
  bell,
  bread,
  calendar,
  camera,
  celebration,
  chat,
  cupcake,
  curry,
  dumpling,
  envelope,
  heart,
  hourglass,
  house,
  map,
  noodles,
  pan,
  pancakes,
  pasta,
  pie,
  pin,
  pizza,
  plate,
  plug,
  pot,
  salad,
  search,
  shield,
  skewer,
  taco,
};

export type IllustrationName = keyof typeof ILLUSTRATIONS;

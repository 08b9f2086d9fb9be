// `npm run drawings` makes these from the code in scripts/drawings.
import airtime from '../../assets/drawings/airtime.png';
import balance from '../../assets/drawings/balance.png';
import burst from '../../assets/drawings/burst.png';
import calabash from '../../assets/drawings/calabash.png';
import calendar from '../../assets/drawings/calendar.png';
import cards from '../../assets/drawings/cards.png';
import clay from '../../assets/drawings/clay.png';
import coin from '../../assets/drawings/coin.png';
import data from '../../assets/drawings/data.png';
import drum from '../../assets/drawings/drum.png';
import electricity from '../../assets/drawings/electricity.png';
import failed from '../../assets/drawings/failed.png';
import forest from '../../assets/drawings/forest.png';
import fringe from '../../assets/drawings/fringe.png';
import frozen from '../../assets/drawings/frozen.png';
import gift from '../../assets/drawings/gift.png';
import hem from '../../assets/drawings/hem.png';
import indigo from '../../assets/drawings/indigo.png';
import kite from '../../assets/drawings/kite.png';
import lens from '../../assets/drawings/lens.png';
import mixed from '../../assets/drawings/mixed.png';
import ocean from '../../assets/drawings/ocean.png';
import pending from '../../assets/drawings/pending.png';
import people from '../../assets/drawings/people.png';
import plum from '../../assets/drawings/plum.png';
import send from '../../assets/drawings/send.png';
import stacks from '../../assets/drawings/stacks.png';
import stall from '../../assets/drawings/stall.png';
import successful from '../../assets/drawings/successful.png';
import swap from '../../assets/drawings/swap.png';
import talk from '../../assets/drawings/talk.png';
import tv from '../../assets/drawings/tv.png';
import welcome from '../../assets/drawings/welcome.png';

export const DRAWINGS = {
  airtime,
  balance,
  burst,
  calabash,
  calendar,
  cards,
  clay,
  coin,
  data,
  drum,
  electricity,
  failed,
  forest,
  fringe,
  frozen,
  gift,
  hem,
  indigo,
  kite,
  lens,
  mixed,
  ocean,
  pending,
  people,
  plum,
  send,
  stacks,
  stall,
  successful,
  swap,
  talk,
  tv,
  welcome,
};

export type DrawingName = keyof typeof DRAWINGS;

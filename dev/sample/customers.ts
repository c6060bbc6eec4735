import type {ProgramKey} from './cafe';

export interface Customer {
  name: string;
  program: ProgramKey;
  /** On the card now. */
  stamps: number;
  rewardsWaiting?: number;
  rewardsGiven?: number;
  hadStampTakenBack?: boolean;
  noPushToken?: boolean;
}

/** In the order of their serials, which is their order on the page. */
export const CUSTOMERS: Customer[] = [
  {name: 'Maya', program: 'coffee', stamps: 6, rewardsGiven: 1},
  {name: 'Jonas', program: 'coffee', stamps: 9},
  {name: 'Amélie', program: 'bakery', stamps: 2, rewardsWaiting: 1},
  {name: '美咲', program: 'bakery', stamps: 5},
  {name: 'Sam', program: 'coffee', stamps: 4, hadStampTakenBack: true},
  {name: 'Walter', program: 'coffee', stamps: 3, noPushToken: true},
  {name: 'ليلى', program: 'coffee', stamps: 8},
  {name: 'Chidi', program: 'coffee', stamps: 0},
  {name: 'Sam', program: 'bakery', stamps: 3},
  {name: 'Оксана', program: 'coffee', stamps: 1, rewardsWaiting: 2},
  {name: 'Maya', program: 'coffee', stamps: 2},
  {name: 'Νίκος', program: 'bakery', stamps: 4, rewardsGiven: 2},
  {name: '민준', program: 'coffee', stamps: 7},
  {name: 'Siobhán', program: 'coffee', stamps: 0, rewardsWaiting: 1},
  {name: 'נועה', program: 'bakery', stamps: 1},
  {name: 'María de los Ángeles Guadalupe', program: 'coffee', stamps: 5},
  {name: 'Thảo', program: 'coffee', stamps: 9, rewardsGiven: 3},
  {name: 'Sam', program: 'coffee', stamps: 8, noPushToken: true},
  {name: 'Łukasz', program: 'bakery', stamps: 4, hadStampTakenBack: true},
  {name: 'Aarav', program: 'coffee', stamps: 1},
  {name: 'Zoë 🌻', program: 'coffee', stamps: 7, rewardsGiven: 1},
  {name: '子涵', program: 'coffee', stamps: 3},
  {name: 'Ingrid', program: 'bakery', stamps: 0},
  {name: 'Çağla', program: 'coffee', stamps: 6, hadStampTakenBack: true},
  {name: "D'Arcy", program: 'coffee', stamps: 2, rewardsWaiting: 1},
  {name: 'Jonas', program: 'bakery', stamps: 2, noPushToken: true},
  {name: 'يوسف', program: 'coffee', stamps: 4, rewardsGiven: 2},
  {name: 'Bo', program: 'coffee', stamps: 9},
  {name: 'Anne-Sophie', program: 'bakery', stamps: 3, rewardsGiven: 1},
  {name: 'Tendai', program: 'coffee', stamps: 5},
  {name: 'Дмитрий', program: 'coffee', stamps: 8},
  {name: 'Freya', program: 'bakery', stamps: 0, rewardsWaiting: 1},
  {name: 'Mateo', program: 'coffee', stamps: 1, noPushToken: true},
  {name: 'Imani', program: 'bakery', stamps: 5},
  {name: 'Þóra', program: 'coffee', stamps: 0, rewardsGiven: 1},
  {name: 'Oliver', program: 'coffee', stamps: 7},
];

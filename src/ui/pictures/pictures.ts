import Apple from '@icons/apple';
import Armchair from '@icons/armchair';
import Axe from '@icons/axe';
import Baby from '@icons/baby';
import Banana from '@icons/banana';
import Banknote from '@icons/banknote';
import BatteryFull from '@icons/battery-full';
import Bean from '@icons/bean';
import Beef from '@icons/beef';
import Beer from '@icons/beer';
import Bird from '@icons/bird';
import BookOpen from '@icons/book-open';
import Boxes from '@icons/boxes';
import Bus from '@icons/bus';
import CakeSlice from '@icons/cake-slice';
import Camera from '@icons/camera';
import Candy from '@icons/candy';
import Car from '@icons/car';
import Carrot from '@icons/carrot';
import ChefHat from '@icons/chef-hat';
import Cherry from '@icons/cherry';
import Citrus from '@icons/citrus';
import Coffee from '@icons/coffee';
import Coins from '@icons/coins';
import Cookie from '@icons/cookie';
import CookingPot from '@icons/cooking-pot';
import CupSoda from '@icons/cup-soda';
import Droplet from '@icons/droplet';
import Drumstick from '@icons/drumstick';
import Egg from '@icons/egg';
import Fish from '@icons/fish';
import Flame from '@icons/flame';
import Flower2 from '@icons/flower-2';
import Footprints from '@icons/footprints';
import Fuel from '@icons/fuel';
import Gem from '@icons/gem';
import Gift from '@icons/gift';
import GlassWater from '@icons/glass-water';
import GraduationCap from '@icons/graduation-cap';
import Grape from '@icons/grape';
import Ham from '@icons/ham';
import Hammer from '@icons/hammer';
import HandCoins from '@icons/hand-coins';
import Handshake from '@icons/handshake';
import HeartPulse from '@icons/heart-pulse';
import House from '@icons/house';
import IceCreamCone from '@icons/ice-cream-cone';
import KeyRound from '@icons/key-round';
import Lamp from '@icons/lamp';
import Landmark from '@icons/landmark';
import Leaf from '@icons/leaf';
import Lightbulb from '@icons/lightbulb';
import MapPin from '@icons/map-pin';
import Megaphone from '@icons/megaphone';
import Microwave from '@icons/microwave';
import Milk from '@icons/milk';
import Motorbike from '@icons/motorbike';
import Nut from '@icons/nut';
import Package from '@icons/package';
import Paintbrush from '@icons/paintbrush';
import Palette from '@icons/palette';
import PawPrint from '@icons/paw-print';
import Pencil from '@icons/pencil';
import Percent from '@icons/percent';
import Bike from '@icons/person-cycling';
import Phone from '@icons/phone';
import PiggyBank from '@icons/piggy-bank';
import Pill from '@icons/pill';
import Pizza from '@icons/pizza';
import Popcorn from '@icons/popcorn';
import Printer from '@icons/printer';
import Rabbit from '@icons/rabbit';
import Receipt from '@icons/receipt';
import Refrigerator from '@icons/refrigerator';
import Ruler from '@icons/ruler';
import Salad from '@icons/salad';
import Sandwich from '@icons/sandwich';
import Scissors from '@icons/scissors';
import Shirt from '@icons/shirt';
import ShoppingBag from '@icons/shopping-bag';
import ShoppingBasket from '@icons/shopping-basket';
import ShoppingCart from '@icons/shopping-cart';
import Shovel from '@icons/shovel';
import Smartphone from '@icons/smartphone';
import SoapDispenserDroplet from '@icons/soap-dispenser-droplet';
import Soup from '@icons/soup';
import Sparkles from '@icons/sparkles';
import Spool from '@icons/spool';
import SprayCan from '@icons/spray-can';
import Sprout from '@icons/sprout';
import Star from '@icons/star';
import Store from '@icons/store';
import Tag from '@icons/tag';
import Tractor from '@icons/tractor';
import TreePalm from '@icons/tree-palm';
import Truck from '@icons/truck';
import Undo2 from '@icons/undo-2';
import User from '@icons/user';
import Users from '@icons/users';
import Utensils from '@icons/utensils';
import Wallet from '@icons/wallet';
import WashingMachine from '@icons/washing-machine';
import Wheat from '@icons/wheat';
import Wifi from '@icons/wifi';
import Wrench from '@icons/wrench';
import Zap from '@icons/zap';
import { DRESS, LOAF, MAIZE, OIL_BOTTLE, SACK, SOAP_BAR } from './goods';

/** The pictures that an item, category or account can have. Books store these names, so none is ever removed. */
export const PICTURES = {
  shoppingBag: ShoppingBag,
  shoppingBasket: ShoppingBasket,
  shoppingCart: ShoppingCart,
  store: Store,
  package: Package,
  boxes: Boxes,
  tag: Tag,
  gift: Gift,
  receipt: Receipt,
  coins: Coins,
  banknote: Banknote,
  wallet: Wallet,
  smartphone: Smartphone,
  landmark: Landmark,
  piggyBank: PiggyBank,
  handCoins: HandCoins,
  handshake: Handshake,
  user: User,
  users: Users,
  house: House,
  undo: Undo2,
  percent: Percent,
  apple: Apple,
  banana: Banana,
  cherry: Cherry,
  citrus: Citrus,
  grape: Grape,
  carrot: Carrot,
  salad: Salad,
  bean: Bean,
  nut: Nut,
  wheat: Wheat,
  maize: MAIZE,
  sack: SACK,
  oilBottle: OIL_BOTTLE,
  soapBar: SOAP_BAR,
  dress: DRESS,
  egg: Egg,
  milk: Milk,
  fish: Fish,
  beef: Beef,
  drumstick: Drumstick,
  ham: Ham,
  // Starter books gave bread this name.
  croissant: LOAF,
  sandwich: Sandwich,
  pizza: Pizza,
  soup: Soup,
  cookingPot: CookingPot,
  cakeSlice: CakeSlice,
  cookie: Cookie,
  candy: Candy,
  iceCreamCone: IceCreamCone,
  popcorn: Popcorn,
  coffee: Coffee,
  cupSoda: CupSoda,
  glassWater: GlassWater,
  beer: Beer,
  utensils: Utensils,
  chefHat: ChefHat,
  flame: Flame,
  droplet: Droplet,
  sprout: Sprout,
  leaf: Leaf,
  treePalm: TreePalm,
  flower: Flower2,
  bird: Bird,
  rabbit: Rabbit,
  pawPrint: PawPrint,
  tractor: Tractor,
  shovel: Shovel,
  shirt: Shirt,
  scissors: Scissors,
  spool: Spool,
  ruler: Ruler,
  footprints: Footprints,
  gem: Gem,
  palette: Palette,
  paintbrush: Paintbrush,
  hammer: Hammer,
  wrench: Wrench,
  axe: Axe,
  armchair: Armchair,
  lamp: Lamp,
  refrigerator: Refrigerator,
  microwave: Microwave,
  washingMachine: WashingMachine,
  soapDispenserDroplet: SoapDispenserDroplet,
  sprayCan: SprayCan,
  sparkles: Sparkles,
  pill: Pill,
  baby: Baby,
  bookOpen: BookOpen,
  pencil: Pencil,
  printer: Printer,
  camera: Camera,
  batteryFull: BatteryFull,
  lightbulb: Lightbulb,
  zap: Zap,
  wifi: Wifi,
  phone: Phone,
  bike: Bike,
  motorbike: Motorbike,
  car: Car,
  bus: Bus,
  truck: Truck,
  fuel: Fuel,
  mapPin: MapPin,
  keyRound: KeyRound,
  megaphone: Megaphone,
  heartPulse: HeartPulse,
  graduationCap: GraduationCap,
  star: Star,
} as const;

export type PictureName = keyof typeof PICTURES;

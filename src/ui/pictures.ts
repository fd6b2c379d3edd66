import Apple from 'lucide-react-native/icons/apple';
import Armchair from 'lucide-react-native/icons/armchair';
import Axe from 'lucide-react-native/icons/axe';
import Baby from 'lucide-react-native/icons/baby';
import Banana from 'lucide-react-native/icons/banana';
import Banknote from 'lucide-react-native/icons/banknote';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import Bean from 'lucide-react-native/icons/bean';
import Beef from 'lucide-react-native/icons/beef';
import Beer from 'lucide-react-native/icons/beer';
import Bike from 'lucide-react-native/icons/bike';
import Bird from 'lucide-react-native/icons/bird';
import BookOpen from 'lucide-react-native/icons/book-open';
import Boxes from 'lucide-react-native/icons/boxes';
import Bus from 'lucide-react-native/icons/bus';
import CakeSlice from 'lucide-react-native/icons/cake-slice';
import Camera from 'lucide-react-native/icons/camera';
import Candy from 'lucide-react-native/icons/candy';
import Car from 'lucide-react-native/icons/car';
import Carrot from 'lucide-react-native/icons/carrot';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Cherry from 'lucide-react-native/icons/cherry';
import Citrus from 'lucide-react-native/icons/citrus';
import Coffee from 'lucide-react-native/icons/coffee';
import Coins from 'lucide-react-native/icons/coins';
import Cookie from 'lucide-react-native/icons/cookie';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Croissant from 'lucide-react-native/icons/croissant';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import Droplet from 'lucide-react-native/icons/droplet';
import Drumstick from 'lucide-react-native/icons/drumstick';
import Egg from 'lucide-react-native/icons/egg';
import Fish from 'lucide-react-native/icons/fish';
import Flame from 'lucide-react-native/icons/flame';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Footprints from 'lucide-react-native/icons/footprints';
import Fuel from 'lucide-react-native/icons/fuel';
import Gem from 'lucide-react-native/icons/gem';
import Gift from 'lucide-react-native/icons/gift';
import GlassWater from 'lucide-react-native/icons/glass-water';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Grape from 'lucide-react-native/icons/grape';
import Ham from 'lucide-react-native/icons/ham';
import Hammer from 'lucide-react-native/icons/hammer';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Handshake from 'lucide-react-native/icons/handshake';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import IceCreamCone from 'lucide-react-native/icons/ice-cream-cone';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lamp from 'lucide-react-native/icons/lamp';
import Landmark from 'lucide-react-native/icons/landmark';
import Leaf from 'lucide-react-native/icons/leaf';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MapPin from 'lucide-react-native/icons/map-pin';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Microwave from 'lucide-react-native/icons/microwave';
import Milk from 'lucide-react-native/icons/milk';
import Motorbike from 'lucide-react-native/icons/motorbike';
import Nut from 'lucide-react-native/icons/nut';
import Package from 'lucide-react-native/icons/package';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import Palette from 'lucide-react-native/icons/palette';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Pencil from 'lucide-react-native/icons/pencil';
import Percent from 'lucide-react-native/icons/percent';
import Phone from 'lucide-react-native/icons/phone';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Pill from 'lucide-react-native/icons/pill';
import Pizza from 'lucide-react-native/icons/pizza';
import Popcorn from 'lucide-react-native/icons/popcorn';
import Printer from 'lucide-react-native/icons/printer';
import Rabbit from 'lucide-react-native/icons/rabbit';
import Receipt from 'lucide-react-native/icons/receipt';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import Ruler from 'lucide-react-native/icons/ruler';
import Salad from 'lucide-react-native/icons/salad';
import Sandwich from 'lucide-react-native/icons/sandwich';
import Scissors from 'lucide-react-native/icons/scissors';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Shovel from 'lucide-react-native/icons/shovel';
import Smartphone from 'lucide-react-native/icons/smartphone';
import SoapDispenserDroplet from 'lucide-react-native/icons/soap-dispenser-droplet';
import Soup from 'lucide-react-native/icons/soup';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Spool from 'lucide-react-native/icons/spool';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Sprout from 'lucide-react-native/icons/sprout';
import Star from 'lucide-react-native/icons/star';
import Store from 'lucide-react-native/icons/store';
import Tag from 'lucide-react-native/icons/tag';
import Tractor from 'lucide-react-native/icons/tractor';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import Wallet from 'lucide-react-native/icons/wallet';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import Wheat from 'lucide-react-native/icons/wheat';
import Wifi from 'lucide-react-native/icons/wifi';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';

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
  egg: Egg,
  milk: Milk,
  fish: Fish,
  beef: Beef,
  drumstick: Drumstick,
  ham: Ham,
  croissant: Croissant,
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

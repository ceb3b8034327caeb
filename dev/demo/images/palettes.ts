export interface Sky {
  gradient: [top: string, middle: string, horizon: string];
  sun: string;
  /** From the farthest ridge to the nearest. */
  ridges: [string, string, string];
  ground: string;
  water: string;
  roof: string;
  wall: string;
  timber: string;
  stone: string;
  window: string;
  hasStars: boolean;
}

export const SKIES = {
  dawn: {
    gradient: ['#F0BE8A', '#F8DDB4', '#FDF0D8'],
    sun: '#FFF8EA',
    ridges: ['#D9BFA6', '#B09C94', '#77748A'],
    ground: '#2B3854',
    water: '#E7C49E',
    roof: '#1A2845',
    wall: '#F7EBD6',
    timber: '#B5402A',
    stone: '#6E7288',
    window: '#1A2845',
    hasStars: false,
  },
  noon: {
    gradient: ['#7FAFD6', '#B9D6E6', '#EEF1E6'],
    sun: '#FFFFFF',
    ridges: ['#A9C3D2', '#84A7AE', '#587F7C'],
    ground: '#31504B',
    water: '#9CC4D8',
    roof: '#24374F',
    wall: '#FFFDF6',
    timber: '#C8432A',
    stone: '#87918F',
    window: '#24374F',
    hasStars: false,
  },
  dusk: {
    gradient: ['#5B5590', '#D98A8C', '#FBCB94'],
    sun: '#FFE9BE',
    ridges: ['#C48C97', '#936C8C', '#5C4A74'],
    ground: '#282545',
    water: '#D6949A',
    roof: '#211F3E',
    wall: '#F3D3BE',
    timber: '#A5352B',
    stone: '#655A78',
    window: '#F7C55C',
    hasStars: false,
  },
  night: {
    gradient: ['#14204A', '#2F4A7E', '#6F8CB0'],
    sun: '#FBF0C8',
    ridges: ['#51709B', '#3C5783', '#2A3F68'],
    ground: '#131D36',
    water: '#3E5A8A',
    roof: '#0F1828',
    wall: '#E9DDC2',
    timber: '#C7502F',
    stone: '#4A5878',
    window: '#FAD36B',
    hasStars: true,
  },
} satisfies Record<string, Sky>;

export interface Season {
  foliage: [string, ...string[]];
  /** Petals, leaves or snowflakes in the air. */
  particleColor: string;
  particleCount: number;
  hasSnow: boolean;
}

export const SEASONS = {
  spring: {
    foliage: ['#F9D5DC', '#F3B8C6', '#FDE9EC', '#EBA0B5'],
    particleColor: '#FDE3E8',
    particleCount: 40,
    hasSnow: false,
  },
  summer: {
    foliage: ['#4E8A5B', '#3F6F4E', '#76A866', '#9DC27A'],
    particleColor: '#F3F0A8',
    particleCount: 10,
    hasSnow: false,
  },
  autumn: {
    foliage: ['#D5482A', '#E8802E', '#B5301F', '#F0B23C'],
    particleColor: '#E8702E',
    particleCount: 26,
    hasSnow: false,
  },
  winter: {
    foliage: ['#FFFFFF', '#E6EDF5', '#CBD8E8', '#F4F7FB'],
    particleColor: '#FFFFFF',
    particleCount: 90,
    hasSnow: true,
  },
} satisfies Record<string, Season>;
export type SeasonName = keyof typeof SEASONS;

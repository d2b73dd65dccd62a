/** Code points in the Material Community font, of which only these are bundled: after a change, `npm run artwork`. */
export const CATEGORY_GLYPHS = {
  'silverware-fork-knife': 0xf0a70,
  bus: 0xf00e7,
  shopping: 0xf049a,
  ticket: 0xf0516,
  cart: 0xf0110,
  coffee: 0xf0176,
  home: 0xf02dc,
  flash: 0xf0241,
  'heart-pulse': 0xf05f6,
  school: 0xf0474,
  gift: 0xf0e44,
  airplane: 0xf001d,
  car: 0xf010b,
  cellphone: 0xf011c,
  'tshirt-crew': 0xf0a7b,
  paw: 0xf03e9,
  'baby-carriage': 0xf068f,
  dumbbell: 0xf01e6,
  'glass-cocktail': 0xf0356,
  'shield-check': 0xf0565,
  briefcase: 0xf00d6,
  'cash-refund': 0xf0a9c,
  'cash-plus': 0xf1261,
  shape: 0xf0831,
};

export const GLYPHS = {
  ...CATEGORY_GLYPHS,
  'swap-horizontal': 0xf04e1,
  'dots-horizontal': 0xf01d8,
  bed: 0xf02e3,
  'credit-card': 0xf0fef,
};

type Glyph = keyof typeof GLYPHS;

export const isGlyph = (name: string): name is Glyph => Object.hasOwn(GLYPHS, name);

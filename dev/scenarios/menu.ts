import type { Slot } from "@/domain/entry";

/** NDB numbers of the bundled catalog's foods. */
export const FOOD_IDS = {
  almonds: "12061",
  apple: "09003",
  avocado: "09037",
  banana: "09040",
  blackBeans: "16015",
  blueberries: "09050",
  branFlakes: "08029",
  bread: "18075",
  broccoli: "11091",
  brownRice: "20037",
  carrot: "11124",
  cauliflower: "11136",
  chia: "12006",
  chicken: "05064",
  chickpeas: "16057",
  chocolate: "19904",
  coffee: "14209",
  egg: "01129",
  hummus: "16158",
  kiwi: "09148",
  lentilSoup: "06620",
  oats: "08120",
  onionRings: "11296",
  orange: "09200",
  pasta: "20125",
  pear: "09252",
  peas: "11305",
  pizza: "21299",
  popcorn: "19034",
  quinoa: "20137",
  raspberries: "09302",
  salmon: "15237",
  spinach: "11457",
  sweetPotato: "11508",
  yogurt: "01256",
};

export type FoodKey = keyof typeof FOOD_IDS;
/** Foods eaten together, each with its count of default servings. */
export type Dish = Partial<Record<FoodKey, number>>;

export const DISHES: Record<Slot, [Dish, ...Dish[]]> = {
  breakfast: [
    { oats: 1, raspberries: 0.5 },
    { oats: 1, banana: 1, chia: 0.25 },
    { bread: 2, avocado: 1, egg: 1 },
    { branFlakes: 1, blueberries: 0.5, coffee: 1 },
    { yogurt: 1, kiwi: 2, coffee: 1 },
  ],
  lunch: [
    { lentilSoup: 1.5, bread: 1 },
    { quinoa: 1, chickpeas: 0.5, spinach: 1 },
    { bread: 2, hummus: 1, carrot: 1 },
    { brownRice: 1, blackBeans: 1 },
  ],
  dinner: [
    { salmon: 1.5, sweetPotato: 1, broccoli: 1 },
    { pasta: 1.5, peas: 1 },
    { chicken: 1.5, brownRice: 1, cauliflower: 1 },
    { chicken: 1, quinoa: 1, broccoli: 0.5 },
    { pizza: 2, spinach: 1 },
    { chicken: 1, onionRings: 1 },
  ],
  snack: [{ pear: 1 }, { apple: 1, almonds: 0.5 }, { popcorn: 1 }, { orange: 1, chocolate: 1 }],
};

export const EXTRA_SNACKS: Dish[] = [{ coffee: 1 }, { yogurt: 1 }, { egg: 1 }, { chicken: 0.5 }];

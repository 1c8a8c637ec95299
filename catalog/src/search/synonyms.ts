import { createLazy, extractTerms } from "./terms.ts";

/**
 * Words that mean the same inside any food name, with the name that US data uses first.
 * Other names for a whole food are aliases of its common food instead.
 */
const SYNONYM_GROUPS = [
  // Regional names
  "arugula, rocket",
  "beet, beetroot",
  "bell pepper, capsicum, sweet pepper",
  "candy, lollies",
  "cantaloupe, rockmelon",
  "chickpea, garbanzo, garbanzo bean, chana",
  "cilantro, coriander",
  "cookie, biscuit",
  "corn, sweetcorn, maize",
  "cornstarch, cornflour",
  "cotton candy, candy floss",
  "eggplant, aubergine, brinjal",
  "fava bean, broad bean",
  "flaxseed, linseed, flax",
  "french fries, fries",
  "green onion, scallion, spring onion",
  "ground, minced, mince",
  "hazelnut, filbert",
  "lima bean, butter bean",
  "navy bean, haricot bean",
  "oatmeal, porridge",
  "peanut, groundnut",
  "potato chips, crisps",
  "raisin, sultana",
  "rutabaga, swede",
  "shrimp, prawn",
  "snow pea, mangetout",
  "soda, soft drink",
  "whole wheat, wholemeal",
  "zucchini, courgette",
  // Spellings
  "chili, chilli, chile",
  "dal, dahl, dhal, daal",
  "doughnut, donut",
  "fiber, fibre",
  "fillet, filet",
  "hummus, houmous",
  "kabob, kebab",
  "ketchup, catsup",
  "lasagna, lasagne",
  "light, lite",
  "omelet, omelette",
  "pita, pitta",
  "soy, soya",
  "yogurt, yoghurt, yogourt",
  // Forms
  "canned, tinned",
  "dried, dry",
  "nonfat, fat free, skim, skimmed",
  // Abbreviations
  "barbecue, bbq, barbeque",
  "chocolate, choc",
  "coca cola, coke",
  "guacamole, guac",
  "hamburger, burger",
  "macaroni, mac",
  "mayonnaise, mayo",
  "parmesan, parm",
  "peanut butter, pb",
  "sandwich, sub",
  "vegetable, veggie, veg",
  // Restaurant chains
  "7 eleven, 7 11, seven eleven",
  "burger king, bk",
  "california pizza kitchen, cpk",
  "dairy queen, dq",
  "five guys, 5 guys",
  "kfc, kentucky fried chicken",
  "mcdonalds, mcd, maccas",
  "mcnuggets, nuggets",
  "tgi fridays, tgif",
];

const getSynonymsByPhrase = createLazy(() => {
  const synonymsByPhrase = new Map<string, string[][]>();
  for (const group of SYNONYM_GROUPS) {
    const phrases = group.split(",").map(extractTerms);
    phrases.forEach((phrase, index) => {
      const others = phrases.filter((_, otherIndex) => otherIndex !== index);
      synonymsByPhrase.set(phrase.join(" "), others);
    });
  }
  return synonymsByPhrase;
});

/** Returns the term sequences that mean the same as `terms`. */
export function findSynonyms(terms: string[]): string[][] {
  return getSynonymsByPhrase().get(terms.join(" ")) ?? [];
}

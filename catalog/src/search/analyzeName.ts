import { createLazyTermSet, extractTerms, removeDuplicates } from "./terms.ts";

export type NameAnalysis = {
  /** The terms that say which food this is. The first is the head noun: "bread" in "Rye bread". */
  significantTerms: string[];
  /** The terms that only describe its form or package. */
  minorTerms: string[];
};

/** Minor anywhere in a name. */
const getFillerTerms = createLazyTermSet(`100 all brand chunk classic cut flavor flavored floret
  fresh natural nfs ns organic original piece plain premium raw regular spear style traditional`);

/** Minor after the first comma: "Yogurt, frozen" is yogurt, and "Frozen yogurt" is not. */
const getQualifierTerms = createLazyTermSet(`added average baked boiled boneless bottled broiled
  canned chain chopped commercial commercially common cooked cooking crust drained dried dry eat
  eaten enriched fast fat flesh food form fortified frozen grilled heat heated home homemade
  ingredient kernel large liquid made mature medium method moist no not only peel prepared
  ready recipe restaurant ripe roasted round salt salted seed serve skin skinless sliced small solid
  source species steamed topping type uncooked unenriched unheated unprepared unsalted unspecified
  unsweetened variety water whole without year`);

/** Classes that USDA puts before a food that is known without them: "Nuts, almonds". */
const getClassTerms = createLazyTermSet("candies fast fish food melon nut restaurant seed squash");

const PACKAGE_SIZE =
  /\b[\d./]+[ -]?(?:(?:fl|fluid)\.? ?)?(?:count|ct|g|gal|grams?|kg|l|lbs?|liters?|ml|ounces?|oz|pack|pk|z)\b/gi;
const PARENTHESES = /\([^)]*\)/g;
/** The head noun precedes these words: "Rice with beans". */
const COMPLEMENT = / (?:in|on|w\/|with|without) .*/i;

function analyzeClauses(name: string, asideText: string): NameAnalysis {
  const [firstClause = "", ...otherClauses] = name.split(/[,;]/);
  const isNotFiller = (term: string) => !getFillerTerms().has(term);
  const firstTerms = extractTerms(firstClause);
  const otherTerms = extractTerms(otherClauses.join(" "));
  const subjectTerms = COMPLEMENT.test(firstClause)
    ? extractTerms(firstClause.replace(COMPLEMENT, ""))
    : firstTerms;

  const significantTerms = removeDuplicates([
    ...subjectTerms.filter(isNotFiller).slice(-1),
    ...firstTerms.filter(isNotFiller),
    ...otherTerms.filter((term) => isNotFiller(term) && !getQualifierTerms().has(term)),
  ]);
  const minorTerms = removeDuplicates([...firstTerms, ...otherTerms, ...extractTerms(asideText)]);
  return {
    significantTerms,
    minorTerms: minorTerms.filter((term) => !significantTerms.includes(term)),
  };
}

/** Analyzes a common food's name, in which everything after a comma is its form. */
export function analyzeCommonName(name: string): NameAnalysis {
  const [subject = "", ...forms] = name.split(",");
  return analyzeClauses(subject, forms.join(" "));
}

export function analyzeMenuItemName(name: string): NameAnalysis {
  return analyzeClauses(name, "");
}

/** Analyzes a USDA description, whose class heading and text in parentheses are minor. */
export function analyzeGenericName(name: string): NameAnalysis {
  const notes = name.match(PARENTHESES)?.join(" ") ?? "";
  const description = name.replace(PARENTHESES, "");
  const [heading = "", ...clauses] = description.split(",");
  if (extractTerms(heading).every((term) => getClassTerms().has(term))) {
    const [subject = ""] = clauses;
    const isNamed = analyzeClauses(`,${subject}`, "").significantTerms.length > 0;
    if (isNamed) return analyzeClauses(clauses.join(","), `${heading} ${notes}`);
  }
  return analyzeClauses(description, notes);
}

/** Analyzes a product's name, in which the package size is minor. */
export function analyzeProductName(name: string): NameAnalysis {
  return analyzeClauses(name.replace(PACKAGE_SIZE, ""), name.match(PACKAGE_SIZE)?.join(" ") ?? "");
}

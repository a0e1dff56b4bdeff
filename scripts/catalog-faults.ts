import { type CompiledMessage, compileMessageOrThrow } from '@lingui/message-utils/compileMessage';

type Catalog = Record<string, { message?: string; translation?: string; obsolete?: boolean }>;
type Forms = Partial<Record<Intl.LDMLPluralRule, CompiledMessage>>;

const TAGS = /<\/?\d+\/?>/g;
/** Enough to meet a second time each form that is not for one count alone, such as Russian's for 1 and 21. */
const COUNTS = [...Array(112).keys(), 1e6, 2e6];

/** Compares one language's catalog with the messages that the source has now. Gives a line for each fault. */
export function catalogFaults(source: Catalog, catalog: Catalog, language: string): string[] {
  const plurals = pluralsOf(language);
  return Object.entries({ ...catalog, ...source }).flatMap(([id, { message: english = id }]) => {
    const faults = () => {
      if (!(id in source)) return ['is obsolete'];
      if (!(id in catalog) || catalog[id].obsolete) return ['is not extracted'];
      const { translation } = catalog[id];
      return translation?.trim() ? translationFaults(english, translation, plurals) : ['is not translated'];
    };
    return [...new Set(faults())].map((fault) => `“${english}” ${fault}`);
  });
}

function pluralsOf(language: string) {
  const rules = new Intl.PluralRules(language);
  return rules.resolvedOptions().pluralCategories.map((form) => ({
    form,
    isForOneCount: COUNTS.filter((count) => rules.select(count) === form).length === 1,
  }));
}

function translationFaults(english: string, translation: string, plurals: ReturnType<typeof pluralsOf>) {
  try {
    const [original, translated] = [english, translation].map((text) => compileMessageOrThrow(text));
    return plurals.flatMap(({ form, isForOneCount }) => {
      const [wanted, given] = [slotsOf(original, 'other'), slotsOf(translated, form)];
      // Arabic says “two files” in one word, without a digit.
      const lacking = wanted.filter((slot) => !given.includes(slot) && !(slot === '#' && isForOneCount));
      const added = given.filter((slot) => !wanted.includes(slot));
      return [...lacking.map((slot) => `lacks ${slot}`), ...added.map((slot) => `adds ${slot}`)];
    });
  } catch (error) {
    return [`is malformed: ${(error as Error).message.split('\n')[0]}`];
  }
}

/** The placeholders, plurals and tags of a message, when its counts take this plural form. */
function slotsOf(message: CompiledMessage, form: Intl.LDMLPluralRule): string[] {
  return message.flatMap((token) => {
    if (typeof token === 'string') return token === '#' ? token : (token.match(TAGS) ?? []);
    const [name, type, forms] = token;
    if (type !== 'plural') return `{${name}}`;
    const chosen = (forms as Forms)[form];
    if (!chosen?.length) throw new Error(`it lacks the plural form “${form}”`);
    return [`{${name}, plural}`, ...slotsOf(chosen, form)];
  });
}

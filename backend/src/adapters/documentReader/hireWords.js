// The English in which UK, Irish and US policies say what a vehicle may be used for.
// Patterns are for lower case. Only a space written as \s is required, since the engine drops some.
import { anyOf, distance } from './lines.js';

const AND = String.raw`(?:and\W*or|and|or|&|/)`;
const HIRE = String.raw`hire ${AND} (?:for )?reward`;
const PAY = String.raw`(?:${HIRE}|hire|reward|(?:an? )?(?:fee|fare|charge)s?\b|payment|pay\b|compensation|money|profit)`;
const PEOPLE = '(?:passengers?|persons?|people)';
const GOODS = String.raw`(?:goods|parcels?|food|property|freight|cargo|courier|haulage|deliver(?:y|ies|ing))`;
const STREET = String.raw`(?:public hire|hackney|ply(?:ing)? for hire|street (?:hail|hire|pick)|taxi rank|hailed)`;

/** Kinds of use. Where two start at the same word, the earlier kind is meant. */
export const USES = {
  // Not uses at all, or somebody else's.
  unrelated:
    anyOf(String.raw`hire purchase, self.? drive hire, (?:private )?hire[^.;]{0,25}without (?:a )?driver, (?:let(?:ting)?|out) (?:out )?(?:on|for) hire(?: ${AND} reward)?,
    hir(?:e|ed|ing) (?:out|car|to you), (?:car|credit) hire, tow(?:ing)?\b[^.;]{0,70}?(?:${HIRE}|reward),
    (?:tuition|instruction) for ${PAY}, ${PEOPLE} (?:in excess|exceeding|in a trailer), taxi (?:fare|home)`),
  // What names a paper, a firm or a licence grants nothing.
  name: anyOf(
    String.raw`(?:(?:private|public) hire|taxi|${HIRE}|ride.? share|livery) (?:motor |car |vehicle |driver.?.? |operator.?.? )?(?:insur(?:ance|ers?)|polic[yi]|certificate|licen[cs]|badge|plate|ltd|limited(?! to)|services ltd|schedule|association|endorsement|exclusion)`,
  ),
  street: anyOf(
    String.raw`(?:(?:carr\w+ (?:of )?)?${PEOPLE} for )?(?:${HIRE}\W*(?:(?:on|as|by|under|when|while|whilst|from|an?|way of|used) )*)?${STREET}(?: carriage)?`,
  ),
  passengers: anyOf(String.raw`private (?:${AND} public )?hire, mini.? cab, chauffeur,
    ${PEOPLE}(?: ${AND} (?:their |of )?(?:${GOODS}|luggage))? for (?:private )?${PAY}, (?:fare.? )?paying ${PEOPLE}, paid (?:rides|${PEOPLE}),
    ${GOODS} ${AND} (?:of )?${PEOPLE} for ${PAY}, ${HIRE}\W*(?:of |carriage of )?${PEOPLE}, livery, ride.? (?:shar|hail|sourc),
    transportation network, \btnc\b, for.hire (?:vehicle|use|passenger|transport), black car, limousine,
    small public service, \bspsv\b, \buber\b(?! eats), \blyft\b`),
  taxi: anyOf('taxi'),
  goods:
    anyOf(String.raw`${GOODS}(?: ${AND} ${GOODS})? (?:only )?for ${PAY}, (?:carr\w+|transport\w*) (?:of )?(?:own )?goods(?! ${AND} (?:of )?${PEOPLE})(?: (?:only )?for ${PAY})?,
    goods, parcel, food, courier, haulage, freight, deliver(?:y|ies|ing)`),
  hire: anyOf(String.raw`${HIRE}, for.(?!${HIRE})(?:hire|reward|a fee|compensation), hiring`),
  // Carrying people, with no word of payment. Excluding it counts, and allowing it grants nothing.
  riders:
    anyOf(String.raw`(?:carr\w+|transport\w*) (?:of )?(?:any )?${PEOPLE}(?!s? (?:for|${AND} \w+ for|in excess|exceeding|in a trailer))(?!s), no passengers,
    passengers? (?:is|are) (?:not|excluded|in\b|occupying|on board), (?:excluding|not) passengers(?! for), accept\w* an? (?:ride|trip|request), pre.?arranged ride`),
  private:
    anyOf(String.raw`social\W*domestic, domestic\W*(?:and )?pleasure, \bsd\W*p\b, pleasure, commut(?:e|ing),
    (?:personal|private|business) use, to\W*(?:and )?from work, use for (?:the )?(?:\S+ )?business`),
};

const ALLOWED = '(?:covered|insured|included|permitted|allowed)';

/** They deny what follows them. */
export const DENIAL =
  anyOf(String.raw`not(?!ic|if|e[sd]?\b|with|her|t[i]| exceed| more than| limited| only), n't, n\st\b, \b(?:isnt|arent|wont|dont|doesnt|cant)\b,
  \bno\b(?!\W*\w*\d| claim), \bno (?:passenger|cover|use|hire), \bnor\b, neither, never, e?xclu(?!ded (?:driver|operator)), excl?\b, \bex\b, \bnon\b, exceptions?\b(?! of| to), prohibit, forbid, without, uninsured use, restricted from, outside`);
/** They deny what comes before them. */
export const DENIAL_AFTER =
  anyOf(String.raw`(?:\bis|\bare|will|shall|would) (?:\w+ly )?(?:not(?! exceed)|never|n't|excluded|prohibited),
  not (?:be )?(?:${ALLOWED}|appl|selected|purchased|provided|available|in force|taken), invalid, \bvoid, forbidden,
  (?:excluded|prohibited|declined|rejected|removed|deleted|cancell?ed|withdrawn|suspended)(?! ?:? ?(?:use|rac)), ceases, \bends\b, \b(?:no|none|nil|n/a)\W*$, \bno cover`);
export const EXCEPTION = anyOf(
  String.raw`other than, except(?!ion), exception of, apart from, \bsave\b, \bbar(?:ring)?\b, aside from, unless`,
);
/** What follows an exception that gives back some of the use. */
export const LIFTED = anyOf(
  String.raw`pre.?booked, (?:stated|shown|described|permitted|specified|provided) above`,
);
export const TWO_DENIALS = anyOf(
  String.raw`not exclude, exclusion[^.]*(?:not apply|deleted|removed|waived|amended)`,
);

/** A sentence that takes back cover without naming the use. "If this policy is cancelled" does not. */
export const TAKES_BACK =
  /^(?!.*\b(?:if|when|whenever|where|once|should|unless|until|after|event)\b).*\b(?:cover|coverage|use|policy|insurance|extension|endorsement|above) ?(?:has ?been|has|was|is) ?(?:now ?)?(?:cancell?ed|withdrawn|removed|suspended|deleted|lapsed|not ?in ?force|no ?longer)/;

/** They make a mention a question, a condition or an offer. */
export const HEDGE =
  anyOf(String.raw`\?, \bif\b, whether, should you, unless, optional, option\b, available, upgrade, \badd\b, added, extra, quot[ea],
  contact, \bcall\b, tell us, inform us, notify, \bneed, requir, \bmust\b, \bwish, \bwant, appl(?:y|ied) for, request, pending, previous, \bmeans\b, defin, example,
  \btick, \bwe (?:also )?(?:offer|sell|arrange), specialist, separate, occupation, waiting, period (?:1|one), logged, until, \bbefore\b, (?:^|\s)[xv](?:\W*$|\s)`);

/** A box, tick or cross at either end of a line, as the engine reads them, or a request for one. */
export const TICK_BOX = /^(?:\[.?\]?|\( ?x? ?\)|\W*[xv](?: |\W*$))|(?:\[.?\]|\( ?x? ?\))$/i;
export const ASKS_FOR_TICK = anyOf(String.raw`\btick(?:ed)?\b, check (?:one|all|box), marked with`);

/** They make a mention a grant, even with no heading. */
export const GRANT =
  anyOf(String.raw`^use[ds]?\b, \buse[ds]? (?:for|as|in connection), ^(?:for )?(?:the )?carr(?:iage|ying), social\W*domestic, cover(?:s|ed)\b,
  cover(?:age)? (?:is provided|includes|applies|extends|for), (?:provides?|extended to) (?:cover|include), insured (?:for|to), includ(?:es|ing|ed),
  permit(?:s|ted), allow(?:s|ed), \byes\W*$, \buse\W*$, \bonly\W*$`);
const GRANT_WORDS =
  `a accordance all allowed allows also and any applies are as at authority auto basis be being
  booked booking bookings prior advance both business by can car carriage carry carrying certificate class classification
  commercial commuting company comprehensive connected connection conveyance council cover
  coverage covered covers description domestic driver drivers during employer endorsement
  extended extends fare fares fee for from goods her him hire his in include included includes
  including individual insurance insured is it its journeys licence licensed limitation
  limitations limited may more motor named network of on one only operating operator or parcels
  partner passenger passengers paying permanent permits permitted person persons place pleasure
  plus policy policyholder pre primary private profession provide provided provides providing
  public purpose purposes re restricted rides service services social solely spouse study terms
  the their this through tnc to trade transport transportation transporting travel travelling
  trips type under usage use used uses using vehicle vehicles via we when while whilst will with
  within work yes you your`.split(/\s+/);
/** A word of which grants are made, or several of them run together. */
export const GRANT_WORD = new RegExp(`^(?:${GRANT_WORDS.join('|')}){1,4}$|^s$`);
/** Something else is said of the use, as in "private hire is at your own risk". */
export const OTHER_VERB = new RegExp(
  String.raw`\b(?:is|are|will|would|may|can|shall)\b(?! ?(?:also |be )?${ALLOWED})`,
);
/** After "but" or a semicolon, they end a denial. */
export const FRESH_GRANT = anyOf(
  String.raw`(?:is|are) ${ALLOWED}, ^\W*(?:includ(?:es|ing)|covers|does cover)`,
);

/** They open a list of what is covered, and end any list of what is not. */
export const GRANTS_HEADING =
  anyOf(String.raw`limitations? (?:as to|on|of|to) use, (?:class|classes|type|description|purposes?) of (?:use|cover),
  ^(?:permitted|authori[sz]ed|insured|covered|vehicle|primary) us(?:es?|age)\W*$,
  ^use (?:class|classification|type|of (?:the )?(?:vehicle|car))\W*$, ^(?:what\W*i?s|you\W*a?re) ${ALLOWED}(?: for| to)?\W*$,
  ^(?:the|this|your) (?:policy|insurance|certificate) covers\W*$, ^you (?:can|may) use (?:the|your) (?:car|vehicle)(?: for)?\W*$`);
/** They label a form's field for the use, but could also be items in a list of exclusions. */
export const USE_LABEL = anyOf(
  String.raw`^(?:(?:business )?use:|(?:cover type|classification):|use|usage|cover|coverage|${ALLOWED})\W*$`,
);

/** For words that hold a denial: whether they open a list. */
export const DENIALS_HEADING = anyOf(
  String.raw`^(?:\w+ )?exclusions, following, \bbelow, (?:xclu\w+|cover|${ALLOWED}|\bfor|\buses?|apply)[^\w.]*$, ^(?:what.{0,8})?n.?t ${ALLOWED}`,
);
/** What is listed under these is neither granted nor plainly denied. */
export const OTHER_HEADING = anyOf(
  String.raw`void, invalid, restrict, warning, refus, option, extra, available, tell us, banned, uninsured\W*$,
  \b(?:uses?|usage|activit(?:y|ies)|purposes?|scope)\W*$, ^uses?\b(?! for| by| in| as| whil)(?!.*:.), claims? (?:arising|for|from)`,
);
/** In a list of what is covered, these are further items, or a form's fields. */
export const NO_HEADING = anyOf(
  String.raw`^use (?:for|by|in|as|whil), :., \d, damage, \bfire\b, theft, windscreen, glass, liability, third part,
  injur, accident, breakdown, legal (?:exp|cost), courtesy, medical, belongings`,
);

const KEY_WORDS = `excluding excluded excludes exclusion except covered passenger reward
  private public pleasure domestic carriage livery prohibited limitation`.split(/\s+/);

const SOUND_WORD = new RegExp([...KEY_WORDS, 'covers', 'exclude$', 'deliver'].join('|'));

/** Lower case, with slips put right in the words that matter. */
export const tidied = (text) =>
  text.toLowerCase().replace(/[a-z01]{3,}/g, (word) => {
    if (/^n[o0][tl1]$/.test(word)) return 'not';
    if (/^h[il1]re$/.test(word)) return 'hire';
    if (word.length < 5 || SOUND_WORD.test(word)) return word;
    return KEY_WORDS.find((key) => distance(key, word) === 1) ?? word;
  });

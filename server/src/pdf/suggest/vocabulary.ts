// The words of English, Spanish, French, German, Italian, Portuguese and Dutch
// contracts, and the main ones of some others. All are without accents.

/** `party` names who signs, as "Tenant" does, and not what they write. */
export type Meaning =
  'signature' | 'initials' | 'date' | 'name' | 'text' | 'party';

const MAX_LABEL_WORDS = 7;
const MAX_PARTY_WORDS = 4;

function anyWord(...lists: string[]): RegExp {
  return new RegExp(`(?<![a-zа-я])(?:${lists.join('|')})(?![a-zа-я])`);
}

const SIGNATURE = anyWord(
  'signature|sign here|please sign|authori[sz]ed (?:signatory|signer|representative)$',
  'firma|firmado|fdo|unterschrift|assinatura|handtekening|underskrift|podpis|подпись',
  '署名|签名|签字|簽名|签章|서명',
);
const STARTS_SIGNATURE =
  /^(?:signature (?:of|du|de)|signed (?:by|for|on behalf)|for and on behalf of) /;
const ONLY_SIGNATURE =
  /^(?:by|per|sign|signed|seal|(?:accepted|agreed|approved|authori[sz]ed|acknowledged|witnessed)(?: and \w+)?(?: to)? by)$/;
const NOT_SIGNATURE = anyWord(
  '^\\d+ signature$|page|follows?|^name of|^title of|is|are|will|shall|may',
);
const INITIALS = anyWord(
  'initials|initial$|initial here|iniciales|initiales|paraphes?|initialen|paraaf|rubrica',
);
const DATE = anyWord('dated?|fecha|datum|data|дата|日付|日期|날짜');
const NAME = anyWord(
  'name|printed|nombre|nom|nome|naam|namn|navn|nazwisko|фио|氏名|姓名|성명',
);
const OTHER_NAME = anyWord(
  'company|business|entity|organi[sz]ation|firm|bank|account|project',
);
const DETAIL = anyWord(
  'title|its|position|capacity|role|designation|e ?mail|address|phone|telephone|place',
  'cargo|fonction|qualite|funktion|functie|lugar|lieu|ort|luogo|plaats',
);

// "Date of birth" and "Start date" are not the day of signing.
const BESIDE_DATE_SIGNED = anyWord(
  'signed|signing|signature|execution|executed|today|of|and|s|mm|dd|yy|yyyy|\\d',
  'place|lugar|lieu|ort|luogo|local|plaats|firma|assinatura|y|et|und|e|en|de|da|la',
);

const WITNESS = anyWord(
  'witness|notary|testigo|temoin|zeuge|testimone|testemunha|getuige',
);
const PARTY = anyWord(
  WITNESS.source,
  'landlords?|tenants?|lessors?|lessees?|buyers?|sellers?|purchaser|vendor|employer|employee|client',
  'customer|contractor|consultant|provider|supplier|borrower|lender|guarantor|licens[oe][re]',
  'assign[oe][re]|owner|agent|applicant|parent|guardian|participant|patient|student|member',
  'director|manager|supervisor|secretary|president|partner|party|recipient|resident',
  'renter|occupant|guest|sub(?:tenant|lessor|lessee|contractor)|co ?signer|spouse|broker',
  'ceo|cfo|officer|treasurer|chair(?:man|woman|person)?|trustee|(?:share|stock)holder|investor',
  'founder|advis[oe]r|freelancer|candidate|intern|volunteer|contributor|releasor|grant(?:or|ee)',
  'arrendadora?|arrendatari[oa]|compradora?|vendedora?|cliente|trabajadora?',
  'bailleur|locataire|acheteur|vendeur|employeur|salariee?|prestataire',
  '(?:ver)?mieter(?:in)?|(?:ver)?kaufer(?:in)?|(?:arbeit|auftrag)(?:geber|nehmer)(?:in)?',
  'locatore|conduttore|locador|locatario|contratante|contratad[oa]|(?:ver)?huurder|werk(?:gever|nemer)',
);

// "Accepted:" stands where a party's name would.
const ASSENT = /^(?:accepted|agreed|approved|acknowledged)(?: and \w+)?$/;

const INVITES_SIGNING = anyWord(
  'in witness|signatures|signing below|by signing|undersigned|executed|have signed|agreed and',
  'and agreed|accepted|sincerely|regards|yours|faithfully|respectfully',
  'firman|conformidad|fait a|lu et approuve|unterschriften|sottoscritto|assinam|ondertekend',
);

function plain(text: string): string {
  return text
    .replace(/(?<=[a-z])(?=[A-Z\d])/g, ' ')
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .normalize()
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

// As in "Parent's signature (if under 18)" or "Authorised signatory, Acme Ltd".
const ASIDE = /(?<=.)(?:[(,]| if | when ).*/i;

export function meaningOf(label: string): Meaning | undefined {
  const main = label.replace(ASIDE, '');
  const isQualifiedSignature =
    main !== label &&
    SIGNATURE.test(plain(main)) &&
    meaningOfWords(main) === 'signature';
  return (
    meaningOfWords(label) ?? (isQualifiedSignature ? 'signature' : undefined)
  );
}

function meaningOfWords(label: string): Meaning | undefined {
  // A label may follow a sentence: "I accept these terms. Signed:"
  const text = plain(label.replace(/^.*\p{Ll}{3}\.\s+(?=\p{Lu})/u, ''));
  const words = text.split(' ');

  if (
    DATE.test(text) &&
    words.every(isPartOfDateSigned) &&
    !asksForBoth(label)
  ) {
    return 'date';
  }
  if (
    STARTS_SIGNATURE.test(text) ||
    ONLY_SIGNATURE.test(plain(label.replace(/\s\(.*/, '')))
  ) {
    return 'signature';
  }
  if (/^(x|\/s\/):?$/i.test(label)) {
    return 'signature';
  }
  if (words.length > MAX_LABEL_WORDS) {
    return undefined;
  }
  if (INITIALS.test(text)) {
    return /middle|first name/.test(text) ? 'text' : 'initials';
  }
  if (isSignature(text)) {
    return 'signature';
  }
  if (NAME.test(text) && !OTHER_NAME.test(text) && !DETAIL.test(text)) {
    return 'name';
  }
  if (NAME.test(text) || DETAIL.test(text) || isOrganisation(text)) {
    return 'text';
  }
  return (PARTY.test(text) || ASSENT.test(text)) &&
    words.length <= MAX_PARTY_WORDS
    ? 'party'
    : undefined;
}

function isPartOfDateSigned(word: string): boolean {
  return [DATE, BESIDE_DATE_SIGNED, PARTY].some(list => list.test(word));
}

/** "Date and signature" is a place to sign, and "Date of signature" is not. */
function asksForBoth(label: string): boolean {
  const text = plain(label.replace(/\(.*/, '').replace(/[&/]/, ' and '));
  return SIGNATURE.test(text) && / (?:and|y|et|und|e|en) /.test(text);
}

function isSignature(text: string): boolean {
  return (
    (SIGNATURE.test(text) || ONLY_SIGNATURE.test(text)) &&
    !NOT_SIGNATURE.test(text)
  );
}

/** The party that a label names, like "tenant" or "buyer 2", or else nothing. */
export function partyIn(label: string): string {
  return (
    new RegExp(`${PARTY.source}(?: [\\dab]\\b)?`).exec(plain(label))?.[0] ?? ''
  );
}

export function isOrganisation(label: string): boolean {
  return /^(?:company|corporation|organi[sz]ation):?$/i.test(label);
}

export function isWitness(party: string): boolean {
  return WITNESS.test(party);
}

export function invitesSigning(text: string): boolean {
  return INVITES_SIGNING.test(plain(text));
}

export function mentionsSigning(text: string): boolean {
  return /signed:/i.test(text) || SIGNATURE.test(text.toLowerCase());
}

/** "Firma" is a signature in Spanish and Italian, but a company further north. */
export function isFalseFriend(label: string, pageText: string): boolean {
  const northern = /unterschrift|underskrift|handtekening|podpis/i;
  return (
    /\bfirma\b/i.test(label) && !northern.test(label) && northern.test(pageText)
  );
}

/** Like "Example Tenant", "[Company Name]" or "A. Tenant, Director". */
export function looksLikeName(text: string): boolean {
  const words =
    text
      .replace(/\b(?:of|and|for|de|van|von|der|la)\b/g, '')
      .match(/[\p{L}\p{N}][\p{L}\p{N}'’]*/gu) ?? [];
  return (
    (words.length > 1 || text.includes('[')) &&
    !/:./.test(text) &&
    words.length <= MAX_LABEL_WORDS &&
    words.every(word => /^\p{Lu}/u.test(word))
  );
}

import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { countOf, type QuotedDay, RateFileError } from './quoted-day';

interface Cube {
  time?: string;
  currency?: string;
  rate?: string;
  Cube?: Cube[];
}

// The ECB's whole history has about 250,000.
const MAX_TAGS = 500_000;
const MAX_DEPTH = 20;

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  maxNestedTags: MAX_DEPTH,
  processEntities: false,
  isArray: (name) => name === 'Cube',
});

/** The ECB's daily and history XML: a Cube of days, each a Cube of rates. */
export function readXml(text: string): QuotedDay[] {
  if (countOf('<', text, MAX_TAGS) === MAX_TAGS) throw new RateFileError(`The XML holds more than ${MAX_TAGS} tags.`);
  const verdict = XMLValidator.validate(text);
  if (verdict !== true) throw new RateFileError(`At line ${verdict.err.line}: the XML is broken. ${verdict.err.msg}`);
  const { Envelope } = parse(text);
  const days = Envelope?.Cube?.flatMap((all) => all.Cube ?? []);
  if (!days) throw new RateFileError("This XML is not in the ECB's format: it has no Envelope with a Cube of days.");
  return days.map(({ time, Cube = [] }, index) => ({
    place: `day ${index + 1}`,
    date: String(time ?? ''),
    quotes: Cube.map(({ currency, rate }) => [String(currency ?? ''), String(rate ?? '')]),
  }));
}

function parse(text: string): { Envelope?: Cube } {
  try {
    return parser.parse(text) as { Envelope?: Cube };
  } catch (error) {
    throw new RateFileError(`The XML cannot be read. ${(error as Error).message.slice(0, 100)}.`);
  }
}

import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { type QuotedDay, RateFileError } from './quoted-day';

interface Cube {
  time?: string;
  currency?: string;
  rate?: string;
  Cube?: Cube[];
}

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  processEntities: false,
  isArray: (name) => name === 'Cube',
});

/** The ECB's daily and history XML: a Cube of days, each a Cube of rates. */
export function readXml(text: string): QuotedDay[] {
  const verdict = XMLValidator.validate(text);
  if (verdict !== true) throw new RateFileError(`At line ${verdict.err.line}: the XML is broken. ${verdict.err.msg}`);
  const { Envelope } = parser.parse(text) as { Envelope?: Cube };
  const days = Envelope?.Cube?.flatMap((all) => all.Cube ?? []);
  if (!days) throw new RateFileError("This XML is not in the ECB's format: it has no Envelope with a Cube of days.");
  return days.map(({ time, Cube = [] }, index) => ({
    place: `day ${index + 1}`,
    date: String(time ?? ''),
    quotes: Cube.map(({ currency, rate }) => [String(currency ?? ''), String(rate ?? '')]),
  }));
}

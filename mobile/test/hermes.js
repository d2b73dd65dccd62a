// Takes away what a phone's JavaScript engine lacks, so that tests cannot pass on Node's richer Intl.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Locale', 'Segmenter']) {
  delete Intl[name];
}

const NodeNumberFormat = Intl.NumberFormat;

function HermesNumberFormat(locales, options = {}) {
  const formatter = new NodeNumberFormat(locales, {
    ...options,
    notation: undefined,
    signDisplay: undefined,
    currencyDisplay: options.currencyDisplay === 'narrowSymbol' ? 'symbol' : options.currencyDisplay,
  });
  return {
    format(value) {
      if (typeof value === 'bigint') throw new TypeError('Cannot convert BigInt to number');
      return formatter.format(Number(value));
    },
    resolvedOptions: () => formatter.resolvedOptions(),
  };
}

HermesNumberFormat.supportedLocalesOf = NodeNumberFormat.supportedLocalesOf;
Intl.NumberFormat = HermesNumberFormat;

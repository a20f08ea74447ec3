// Takes away the parts of Intl that Hermes lacks. Import it before the app.
for (const part of [
  'RelativeTimeFormat',
  'PluralRules',
  'Locale',
  'DisplayNames',
  'Segmenter',
  'ListFormat',
  'supportedValuesOf',
]) {
  delete Intl[part];
}
delete Intl.NumberFormat.prototype.formatToParts;

const MONTH_NAME =
  '(jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|nov(ember)?|dec(ember)?)';

/** Numbers that a spreadsheet displays unchanged: up to 11 characters, with no padding zeros. */
const PRESERVED_NUMBER = /^(?=.{1,11}$)(0|[1-9]\d*)(\.\d*[1-9])?$/;

/** Text that a spreadsheet evaluates, or converts to another value, on import. */
const CONVERTED_TEXT: Record<string, RegExp> = {
  formula: /^\s*[=+\-@＝＋－＠]/,
  number: /^\(?[$€£¥]? ?[.,]?\d[\d.,]*( ?e ?[+-]?\d+)? ?[%$€£¥]?[)+-]?$/i,
  mixedFraction: /^\d+ +\d+\/\d+$/,
  numericDate:
    /^(\d{1,2}|(19|[2-9]\d)\d\d) ?[-/] ?\d{1,2}( ?[-/] ?\d{1,4})?([ t]\d+:[\d:]+( ?[ap]m)?)?$/i,
  monthAndYear: /^(0?[1-9]|1[0-2])[-/](19|[2-9]\d)\d\d$/,
  monthFirstDate: new RegExp(`^${MONTH_NAME}[-/. ]*\\d{1,4}([-/, ]+\\d{2,4})?$`, 'i'),
  dayFirstDate: new RegExp(`^\\d{1,2}[-/. ]*${MONTH_NAME}([-/, ]*\\d{2,4})?$`, 'i'),
  time: /^\d+:[\d:.]*( ?[ap]m?)?$|^(0?\d|1[0-2])( [ap]| ?[ap]m)$/i,
  boolean: /^(true|false)$/i,
  errorValue: /^#(n\/a|name\?|(div\/0|null|num|ref|value)!)$/i,
};
const CONVERTED_PATTERNS = Object.values(CONVERTED_TEXT);

/** Prefixes an apostrophe where a spreadsheet would not display `text` as written. */
export function escapeSpreadsheetText(text: string): string {
  if (PRESERVED_NUMBER.test(text)) return text;
  return CONVERTED_PATTERNS.some((pattern) => pattern.test(text)) ? `'${text}` : text;
}

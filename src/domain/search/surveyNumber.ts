import {isNumberToken, tokenizeText} from './tokens';

/** Cadm, MCadm and PCadm surveys are numbered in the series of Cad; Plsm in that of Pls. */
const SURVEY_SYMBOL_PATTERN = /^(?:[mp]?(cad)(?:m|s|as\w*)?|(pls|psc|gss)m?)$/;

/** Returns `cad` for the token `mcadm`, or undefined if `token` is not a survey symbol. */
export function findSurveySeries(token: string): string | undefined {
  const match = SURVEY_SYMBOL_PATTERN.exec(token);
  return match?.[1] ?? match?.[2];
}

/** Returns the first survey that `text` cites: `Vigan MCadm-313-D` gives `cad` and `313`. */
export function findSurveyNumber(
  text: string,
): {series: string; number: string} | null {
  const tokens = tokenizeText(text);
  for (const [index, token] of tokens.entries()) {
    const series = findSurveySeries(token);
    const number = tokens[index + 1] ?? '';
    if (series && isNumberToken(number)) {
      return {series, number};
    }
  }
  return null;
}

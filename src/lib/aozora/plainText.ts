import { GAIJI_PLACEHOLDER, resolveGaiji } from './resolveGaiji';
import { hasMarkup, tokenizeLine, type Token } from './tokenizeLine';

function convertTokens(markup: string, convertRuby: (token: Token) => string): string {
  if (!hasMarkup(markup)) {
    return markup;
  }
  return tokenizeLine(markup)
    .map(token => {
      switch (token.type) {
        case 'text':
          return token.content;
        case 'gaiji':
          return resolveGaiji(token.content) ?? GAIJI_PLACEHOLDER;
        case 'ruby':
          return convertRuby(token);
        default:
          return '';
      }
    })
    .join('');
}

/** Resolves gaiji and removes ruby and annotations. */
export function getPlainText(markup: string): string {
  return convertTokens(markup, () => '');
}

/** Like getPlainText, but keeps ruby in its brackets, since a note can be about the ruby. */
export function getNoteText(markup: string): string {
  return convertTokens(markup, ruby => `《${getPlainText(ruby.content)}》`);
}

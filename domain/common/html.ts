import { escape } from 'html-escaper';

/** Markup that is safe to send. Construct one directly only from fixed or sanitised text. */
export class Html {
  constructor(readonly markup: string) {}
}

type Piece = Html | string | number | false | null | undefined | readonly Piece[];

function render(piece: Piece): string {
  if (piece instanceof Html) return piece.markup;
  if (Array.isArray(piece)) return piece.map(render).join('');
  return piece || piece === 0 ? escape(String(piece)) : '';
}

/** A template in which every inserted string stays text. */
export function html(parts: TemplateStringsArray, ...pieces: Piece[]): Html {
  return new Html(parts.map((part, index) => part + render(pieces[index])).join(''));
}

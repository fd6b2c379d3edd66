import { barPath, scaleOf, type Bar } from '@/books/figures/chart';
import type { Translator } from '@/i18n/translator';
import { escaped } from './markup';

/** A printed document is data. All its text is escaped here, so a user's text stays text. */
export type Block = { title?: string } & (
  | { text: string }
  | { figures: readonly { label: string; value: string }[] }
  | {
      columns?: readonly string[];
      rows: readonly TableRow[];
      /** So many columns hold words; the rest hold figures. */ wordColumns?: number;
    }
  | { bars: readonly Bar[] }
);

export interface TableRow {
  cells: readonly string[];
  strong?: boolean;
}

export interface Printable {
  business: string;
  title: string;
  subtitle?: string;
  blocks: readonly Block[];
  footer?: string;
  /** A receipt. */
  narrow?: boolean;
}

const INKS = { accent: '#1740A6', in: '#0A6A3E', out: '#AD3317' };

/** A table of up to so many rows is not split over two pages. */
const SHORT_TABLE = 15;

/** A table of more columns is set in smaller type. */
const WIDE_TABLE = 6;

const STYLE = `@page{margin:14mm}*{box-sizing:border-box}
body{margin:0 auto;font:10pt/1.35 Roboto,"Helvetica Neue",Arial,sans-serif;color:#191D2B;overflow-wrap:anywhere;-webkit-print-color-adjust:exact;print-color-adjust:exact}
body.narrow{max-width:90mm}header{border-bottom:2.5pt solid ${INKS.accent};padding-bottom:7pt}
header p{margin:0;color:#565B6B}header .business{color:${INKS.accent};font-weight:700;font-size:12pt}h1{margin:1pt 0;font-size:20pt}
section{margin-top:13pt}h2{margin:0 0 4pt;font-size:11.5pt;color:${INKS.accent};break-after:avoid}section p{margin:0;white-space:pre-line}
table{width:100%;border-collapse:collapse}tr,.whole{break-inside:avoid}th,td{padding:3.5pt 5pt;text-align:left;vertical-align:top;border-bottom:.5pt solid #DAD5C6}
th{font-size:8.5pt;color:#565B6B;vertical-align:bottom;overflow-wrap:normal}.figure{text-align:right;font-variant-numeric:tabular-nums}td.figure,td.short{white-space:nowrap}
.strong td{font-weight:700;background:#F1F4FC;border-top:1pt solid ${INKS.accent}}
.figures{display:flex;flex-wrap:wrap;gap:6pt}.figures div{flex:1 1 auto;padding:7pt 9pt;border-radius:5pt;background:#F1F4FC;color:#565B6B;font-size:8.5pt}
.figures b{display:block;font-size:13pt;color:#191D2B;white-space:nowrap}.bars td{border:0;padding:1.5pt 5pt;vertical-align:middle}.bars svg{display:block;width:100%;height:9pt}
.wide{font-size:8.5pt}.wide th{font-size:8pt}.wide th,.wide td{padding:3pt}.wide td{white-space:nowrap}
footer{margin-top:16pt;font-size:8pt;color:#565B6B}`;

function tag(name: string, text: string | undefined, kind = ''): string {
  return text === undefined ? '' : `<${name}${kind && ` class="${kind}"`}>${escaped(text)}</${name}>`;
}

function bodyOf(block: Block, { money }: Translator): string {
  if ('text' in block) return tag('p', block.text);
  if ('figures' in block)
    return `<div class="figures">${block.figures.map(({ label, value }) => `<div>${escaped(label)}${tag('b', value)}</div>`).join('')}</div>`;
  if ('bars' in block) {
    const scale = scaleOf(block.bars.map(({ value }) => value));
    const shape = (bar: Bar): string =>
      `<svg viewBox="0 0 100 100" preserveAspectRatio="none"><path d="${barPath(bar.value, scale)}" fill="${INKS[bar.tone]}" fill-opacity="${bar.planned ? 0.4 : 1}"/></svg>`;
    return `<table class="bars">${block.bars.map((bar) => `<tr>${tag('td', bar.label)}<td width="52%">${shape(bar)}</td>${tag('td', money(bar.value), 'figure')}</tr>`).join('')}</table>`;
  }
  const { columns, rows, wordColumns = 1 } = block;
  const cells = (name: string, texts: readonly string[]): string =>
    texts
      .map((text, place) =>
        tag(name, text, place >= wordColumns ? 'figure' : place < wordColumns - 1 ? 'short' : ''),
      )
      .join('');
  const head = columns ? `<thead><tr>${cells('th', columns)}</tr></thead>` : '';
  return `<table${(columns?.length ?? 0) > WIDE_TABLE ? ' class="wide"' : ''}>${head}${rows.map((row) => `<tr${row.strong ? ' class="strong"' : ''}>${cells('td', row.cells)}</tr>`).join('')}</table>`;
}

export function toHtml(
  { business, title, subtitle, blocks, footer, narrow }: Printable,
  translator: Translator,
): string {
  const sections = blocks
    .map(
      (block) =>
        `<section${'rows' in block && block.rows.length > SHORT_TABLE ? '' : ' class="whole"'}>${tag('h2', block.title)}${bodyOf(block, translator)}</section>`,
    )
    .join('');
  return `<!doctype html><html lang="${escaped(translator.language)}"><head><meta charset="utf-8">${tag('title', `${business} – ${title}`)}<style>${STYLE}</style></head>
<body${narrow ? ' class="narrow"' : ''}><header>${tag('p', business, 'business')}${tag('h1', title)}${tag('p', subtitle)}</header>${sections}${tag('footer', footer)}</body></html>`;
}

/** The same document as a message: one line to a row. */
export function toText({ business, title, subtitle, blocks, footer }: Printable): string {
  const paragraphs = blocks.map((block) => {
    if ('text' in block) return block.text;
    if ('figures' in block) return block.figures.map(({ label, value }) => `${label}: ${value}`).join('\n');
    return 'rows' in block ? block.rows.map(({ cells }) => cells.filter(Boolean).join(' · ')).join('\n') : '';
  });
  return [[business, title, subtitle].filter(Boolean).join('\n'), ...paragraphs, footer]
    .filter(Boolean)
    .join('\n\n');
}

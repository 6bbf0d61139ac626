import {
  actualMeanPct,
  bandOf,
  CARD_STATUS_LABELS,
  cardReadingPct,
  complianceBadge,
  describeCardSite,
  formatCalendarDate,
  formatList,
  formatPct,
  missingDetails,
  recordFacts,
  type Fact,
  type FactSection,
  type WholeRecord,
} from '@mistmark/domain';
import { escape } from 'html-escaper';

import { fallbackFont, printColors } from '@/theme';

const STYLE = `
  @page { margin: 16mm }
  body { font: 10pt/1.35 ${fallbackFont}; color: ${printColors.ink}; margin: 0; overflow-wrap: anywhere }
  h1 { font-size: 17pt; margin: 0 }
  h2 { font-size: 11pt; margin: 0 0 3pt }
  p, th { color: ${printColors.muted} }
  main { display: grid; grid-template-columns: 1fr 1fr; gap: 14pt 20pt }
  section { break-inside: avoid }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; font: inherit }
  th, td { border-top: 1px solid ${printColors.line}; padding: 3pt 0; text-align: left; vertical-align: top; white-space: pre-wrap }
  th { font-weight: normal; width: 40%; padding-right: 6pt }`;

function coverageSection({
  prediction: { predictedCoveragePct, modelVersion },
  cards,
}: WholeRecord): FactSection {
  const cardFacts = cards.map((card): Fact => {
    const reading = cardReadingPct(card);
    return [
      `Card: ${card.locationText}`,
      `${reading === null ? CARD_STATUS_LABELS[card.status] : formatPct(reading)}\n${describeCardSite(card)}`.trim(),
    ];
  });
  return {
    title: 'Coverage',
    facts: [
      [
        'Predicted',
        `${formatPct(predictedCoveragePct)}, ${bandOf(predictedCoveragePct)} (model ${modelVersion})`,
      ],
      ['Actual mean', formatPct(actualMeanPct(cards))],
      ...cardFacts,
    ],
  };
}

function sectionHtml({ title, facts }: FactSection): string {
  const rows = facts.map(
    ([label, value]) => `<tr><th>${escape(label)}</th><td>${escape(value)}</td></tr>`,
  );
  return `<section><h2>${escape(title)}</h2><table>${rows.join('')}</table></section>`;
}

/** One treatment as a page to print or share. */
export function recordPage(record: WholeRecord, today: string): string {
  const { treatment } = record;
  const title = escape(`Spray record ${treatment.jobId}`);
  const missing = missingDetails(treatment).map(({ label }) => label.toLowerCase());
  const status = [
    complianceBadge(treatment, today).label,
    missing.length > 0 && `Still missing: ${formatList(missing)}`,
    `Printed from Mistmark on ${formatCalendarDate(today)}`,
  ];
  return `<!doctype html><html lang="en-AU"><meta charset="utf-8"><title>${title}</title><style>${STYLE}</style>
<h1>${title}</h1><p>${escape(status.filter(Boolean).join(' · '))}</p>
<main>${[...recordFacts(record), coverageSection(record)].map(sectionHtml).join('')}</main></html>`;
}

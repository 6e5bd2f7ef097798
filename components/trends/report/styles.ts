import { html } from '@/components/trends/report/html';
import { buildTheme } from '@/constants/theme';

/** Paper is white, whatever the phone's appearance. */
export const PAPER = buildTheme('light', 'green');

const { colors, tones } = PAPER;

export const STYLES = html`<style>
  @page {
    margin: 36pt;
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    font:
      11px/1.4 -apple-system,
      Roboto,
      Helvetica,
      Arial,
      sans-serif;
    color: ${colors.text};
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  header {
    display: flex;
    justify-content: space-between;
    align-items: flex-end;
    gap: 24px;
    padding-bottom: 8px;
    border-bottom: 2px solid ${tones.accent.strong};
  }
  header > :last-child {
    text-align: right;
    white-space: nowrap;
  }
  h1 {
    font-size: 20px;
    line-height: 1.25;
  }
  h2 {
    font-size: 13px;
    margin-bottom: 6px;
  }
  section {
    margin-top: 16px;
    break-inside: avoid;
  }
  svg {
    display: block;
    width: 100%;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  th,
  td {
    padding: 3px 8px 3px 0;
    text-align: left;
    vertical-align: top;
    border-bottom: 1px solid ${colors.border};
  }
  th,
  .note {
    font-size: 10px;
    font-weight: normal;
    color: ${tones.neutral.strong};
  }
  table + .note,
  p + table {
    margin-top: 6px;
  }
  footer {
    margin-top: 16px;
  }
  .brand {
    font-size: 13px;
    font-weight: bold;
    color: ${tones.accent.strong};
  }
  .columns {
    display: flex;
    gap: 24px;
  }
  .columns > :first-child {
    flex: 3;
  }
  .columns > :last-child {
    flex: 2;
  }
  .columns td {
    overflow-wrap: normal;
  }
  .bar {
    display: flex;
    gap: 1px;
    height: 18px;
    margin-bottom: 6px;
    border-radius: 4px;
    overflow: hidden;
  }
  .bar > * {
    min-width: 3px;
  }
  .dot {
    display: inline-block;
    width: 8px;
    height: 8px;
    margin-right: 6px;
    border-radius: 50%;
  }
  .outside {
    font-weight: bold;
    color: ${tones.warning.strong};
  }
  .dense {
    margin-top: 6px;
    font-size: 9px;
  }
  .next-page {
    break-before: page;
    page-break-before: always;
  }
</style>`;

import { html } from '@/device/html';

// Black on white with rules for emphasis, since printers drop backgrounds and receipt printers have no colour.
const shared = html`<style>
  * {
    box-sizing: border-box;
  }
  body {
    margin: 0;
    color: #000;
    font:
      10pt/1.4 -apple-system,
      Roboto,
      Helvetica,
      Arial,
      sans-serif;
    overflow-wrap: anywhere;
  }
  h1,
  h2,
  p {
    margin: 0;
  }
  h1 {
    font-size: 16pt;
    line-height: 1.2;
  }
  h2 {
    margin: 14pt 0 3pt;
    font-size: 8.5pt;
    letter-spacing: 0.06em;
    text-transform: uppercase;
    break-after: avoid;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    font-variant-numeric: tabular-nums;
  }
  tr,
  li {
    break-inside: avoid;
  }
  th,
  td {
    padding: 2pt 0;
    text-align: left;
    vertical-align: top;
  }
  th {
    border-bottom: 1pt solid #000;
    font-size: 8.5pt;
  }
  .money {
    padding-left: 8pt;
    text-align: right;
    white-space: nowrap;
  }
  th.money {
    white-space: normal;
    overflow-wrap: normal;
  }
  thead th {
    vertical-align: bottom;
  }
  .total td {
    border-top: 1pt solid #000;
    font-weight: 700;
  }
  .figures .total td {
    padding-bottom: 6pt;
    font-size: 13pt;
  }
  .stamp {
    display: inline-block;
    padding: 2pt 8pt;
    border: 1.5pt solid #000;
    font-weight: 700;
    letter-spacing: 0.1em;
    white-space: nowrap;
  }
  .provisional {
    border-style: dashed;
  }
  .note {
    font-size: 8.5pt;
  }
  footer {
    margin-top: 14pt;
    font-size: 8pt;
  }
</style>`;

export const ticketStyles = html`${shared}<style>
    @page {
      margin: 4mm;
    }
    body {
      max-width: 72mm;
      margin: 0 auto;
    }
    header,
    footer {
      text-align: center;
    }
    .stamp {
      margin: 6pt 0 3pt;
    }
  </style>`;

export const pageStyles = html`${shared}<style>
    @page {
      margin: 14mm;
    }
    header {
      display: flex;
      justify-content: space-between;
      gap: 24pt;
      padding-bottom: 8pt;
      border-bottom: 2pt solid #000;
    }
    header > * {
      flex: 1;
    }
    .state {
      text-align: right;
    }
    .stamp {
      margin-bottom: 4pt;
    }
    .pair {
      display: flex;
      gap: 28pt;
    }
    .pair > * {
      flex: 1;
    }
    .grid {
      font-size: 9pt;
    }
    .grid tr:not(.total) td {
      border-bottom: 0.5pt solid #bbb;
    }
    .grid td:first-child {
      min-width: 70pt;
    }
    ul {
      margin: 0;
      padding-left: 12pt;
    }
  </style>`;

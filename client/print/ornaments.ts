import { html } from './html';

const STAR_PATH = 'M0-24 7-17H17V-7L24 0 17 7V17H7L0 24-7 17H-17V7L-24 0-17-7V-17H-7Z';
const CRESCENT_PATH = 'M2-11A11.2 11.2 0 1 0 10.5 4 9 9 0 0 1 2-11Z';

export const EMBLEM = html`<svg viewBox="-25 -25 50 50" aria-hidden="true">
  <path class="star" d="${STAR_PATH}" />
  <path class="crescent" d="${CRESCENT_PATH}" />
</svg>`;

// A dot or a diamond beside a day number would be read as the Arabic digit zero.
export const HOLIDAY_MARK = html`<svg
  class="holiday-mark"
  viewBox="-12 -12 24 24"
  aria-hidden="true"
>
  <path d="${CRESCENT_PATH}" />
</svg>`;

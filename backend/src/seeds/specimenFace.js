import { createHash } from 'node:crypto';
import { foldText } from '#common/text.js';

const SKINS = ['#F6D5BD', '#EBBE9B', '#D39B72', '#AE7349', '#85543A'];
const HAIRS = ['#1F1A17', '#3B2A20', '#5E3B24', '#8A5A2B', '#55565C'];
const SHIRTS = ['#1E3A5F', '#166534', '#7C2D12', '#374151', '#6B2150', '#0F766E'];

// Each is drawn in two layers: behind the head, then over it.
const HAIRCUTS = [
  [
    '',
    'M88 170C72 92 112 62 152 62s78 28 60 108c-6-30-12-44-24-54-26 12-58 12-78 4-12 12-18 26-22 50z',
  ],
  [
    'M78 170c-4-74 30-108 72-108s76 34 72 108l4 78c-20 16-132 16-152 0z',
    'M86 166c-4-62 26-94 64-94s68 32 64 94c-14-14-30-34-38-54-18 24-58 40-90 54z',
  ],
  [
    'M150 48c28-8 50 6 56 24 24 10 32 36 22 56 6 18-2 38-16 46H88c-14-8-22-28-16-46-10-20-2-46 22-56 6-18 28-32 56-24z',
    'M88 158c-4-56 26-84 62-84s66 28 62 84c-10-28-28-42-62-42s-52 14-62 42z',
  ],
];

const GLASSES = `<g fill="none" stroke="#1F2937" stroke-width="3">
  <rect x="105" y="153" width="38" height="30" rx="12"/>
  <rect x="157" y="153" width="38" height="30" rx="12"/><path d="M143 165h14"/></g>`;

/** Bytes that are the same whenever the name is, so that one person always looks alike. */
export const traitsOf = (name) => createHash('sha256').update(foldText(name)).digest();

/** Head and shoulders as SVG, in a box of 300 by 380. */
export function faceSvg(name) {
  const traits = traitsOf(name);
  const [skin, hair, shirt, [hairBehind, hairInFront], glasses] = [
    SKINS,
    HAIRS,
    SHIRTS,
    HAIRCUTS,
    ['', '', GLASSES],
  ].map((choices, index) => choices[traits[index] % choices.length]);
  return `<path d="${hairBehind}" fill="${hair}"/>
    <path d="M14 380c0-66 42-92 106-102h60c64 10 106 36 106 102z" fill="${shirt}"/>
    <path d="M122 225h56v56c-12 26-44 26-56 0z" fill="${skin}"/>
    <path d="M122 225h56v30c-16 16-40 16-56 0z" opacity=".12"/>
    <g fill="${skin}"><ellipse cx="88" cy="176" rx="11" ry="17"/>
      <ellipse cx="212" cy="176" rx="11" ry="17"/><ellipse cx="150" cy="168" rx="62" ry="82"/></g>
    <path d="${hairInFront}" fill="${hair}"/>
    <g fill="#1F1A17"><circle cx="125" cy="168" r="5.5"/><circle cx="175" cy="168" r="5.5"/></g>
    <g fill="none" stroke-linecap="round" stroke-width="4">
      <path d="M112 149q13-7 25-2M163 147q12-5 25 2" stroke="${hair}"/>
      <path d="M150 174l-6 22q6 4 13 0" stroke="#000" stroke-opacity=".2" stroke-width="3"/>
      <path d="M130 214q20 15 40 0" stroke="#6E2B25"/></g>${glasses}`;
}

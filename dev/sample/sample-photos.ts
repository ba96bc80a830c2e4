const BLADE = 'M250 250H560C650 250 720 280 760 310C690 345 600 352 520 352H270V295H250Z';
const TANG = '<path d="M110 262L250 250V295L110 278Z" fill="#4a443f"/>';
const HANDLE =
  '<rect x="50" y="243" width="180" height="58" rx="10" fill="#8a5530"/><rect x="215" y="243" width="38" height="58" rx="4" fill="#191513"/>';

const SCENES = [
  {
    caption: 'Last heat on the bevel',
    bladeColors: ['#8e2a16', '#ff8a3d', '#ffd36e'],
    backdrop: '#5a2410',
    grip: TANG,
  },
  {
    caption: 'Straw after the second temper',
    bladeColors: ['#8a6a35', '#d9b45c', '#a5622f'],
    backdrop: '#3a3835',
    grip: TANG,
  },
  {
    caption: 'Hand sanded to 600 grit',
    bladeColors: ['#8b949c', '#eef1f3', '#a9b1b8'],
    backdrop: '#3d4f47',
    grip: HANDLE,
  },
];

/** Returns SVG drawings that stand in for photographs. */
export function drawSamplePhotos(): { uri: string; caption: string }[] {
  return SCENES.map(({ caption, bladeColors, backdrop, grip }) => {
    const stops = bladeColors
      .map((color, index) => `<stop offset="${index / 2}" stop-color="${color}"/>`)
      .join('');
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
      <linearGradient id="blade">${stops}</linearGradient>
      <radialGradient id="backdrop" r="0.8"><stop stop-color="${backdrop}"/><stop offset="1" stop-color="#0e0d0c"/></radialGradient>
      <rect width="800" height="600" fill="url(#backdrop)"/>
      <g transform="translate(48 36) scale(0.88) rotate(-35 400 300)">${grip}<path d="${BLADE}" fill="url(#blade)"/></g>
    </svg>`;
    return { caption, uri: `data:image/svg+xml,${encodeURIComponent(svg)}` };
  });
}

/** The colours that the tier form offers. `name` is read by screen readers. */
export const TIER_PALETTE = [
  {name: 'Grey', color: '#7C8896'},
  {name: 'Teal', color: '#0E9AA7'},
  {name: 'Blue', color: '#2F80ED'},
  {name: 'Indigo', color: '#5B5FE8'},
  {name: 'Purple', color: '#9B51E0'},
  {name: 'Pink', color: '#E5408A'},
  {name: 'Red', color: '#E03E3E'},
  {name: 'Orange', color: '#E2681A'},
  {name: 'Gold', color: '#B98A00'},
  {name: 'Olive', color: '#769A1B'},
  {name: 'Green', color: '#1F9D55'},
  {name: 'Brown', color: '#A0694B'},
];

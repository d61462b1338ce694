import palettesByEventId from '../../testdata/cover_palettes.json';
import {getCoverPalette} from './colors';

test.each(Object.entries(palettesByEventId))(
  'event %s has the palette that the server draws',
  (eventId, expected) => {
    expect(getCoverPalette(eventId)).toEqual(expected);
  },
);

import { buildSpot } from '../../../../tests/support/builders';
import { createCatalog } from '../catalog/catalog';
import { createJournalPins } from './journalPins';

const spot = buildSpot();
const catalog = createCatalog([spot], []);

describe('createJournalPins', () => {
  it('marks a bookmarked spot', () => {
    expect(createJournalPins(catalog, [], [spot.id])).toEqual([{ spot, variant: 'bookmarked' }]);
  });

  it('shows a spot that is both bookmarked and visited once, as visited', () => {
    expect(createJournalPins(catalog, [spot.id], [spot.id])).toEqual([{ spot, variant: 'visited' }]);
  });

  it('omits a spot that is not on the device yet', () => {
    expect(createJournalPins(catalog, ['unknown'], [])).toEqual([]);
  });
});

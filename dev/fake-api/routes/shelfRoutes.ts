import type {StationRow} from '../FakeDatabase';
import {paginate, type Handlers} from '../FakeRequest';
import {getParcel, toSummary} from '../parcelRows';
import {refuse} from '../refusals';

export const shelfRoutes = {
  'GET /shelves': ({caller: {station}}) =>
    station.shelves.map(label => ({
      label,
      parcelCount: station.parcels.filter(parcel => parcel.shelf === label)
        .length,
    })),

  'POST /shelves'({caller: {station}, body}) {
    const label = findShelf(station, body.label) ?? body.label.trim();
    station.shelves = [...new Set([...station.shelves, label])].sort();
    return {label};
  },

  'GET /stored-parcels'({caller, query: {shelf, cursor}}) {
    const parcels = caller.station.parcels.filter(parcel =>
      shelf
        ? parcel.shelf === shelf
        : parcel.shelf || ['booked', 'handed_off'].includes(parcel.status),
    );
    return paginate(parcels.map(toSummary).reverse(), cursor);
  },

  'PUT /parcels/{id}/shelf'({caller: {station}, id, body}) {
    const parcel = getParcel(station, id);
    parcel.shelf = parcel.shelf
      ? getShelf(station, body.label)
      : refuse('parcel_not_on_shelf');
    return parcel;
  },
} satisfies Partial<Handlers>;

export function getShelf(station: StationRow, label: string): string {
  return findShelf(station, label) ?? refuse('shelf_not_found');
}

function findShelf(station: StationRow, label: string): string | undefined {
  return station.shelves.find(
    shelf => shelf.toLowerCase() === label.trim().toLowerCase(),
  );
}

import { describe, expect, it } from 'vitest';
import { createLocalityFinder } from './localities';
import { createAddressRows, groupStreets } from './streets';

function buildAddress(fields = {}) {
  return { street: 'Oak Street', houseNumber: '10', postcode: '', city: '', lat: 44, lng: -120, ...fields };
}

function groupAddresses(addresses) {
  return groupStreets({ bounds: { west: -121, south: 43, east: -119, north: 45 }, roads: [], toponyms: [], addresses });
}

function listAddressRows(addresses) {
  return groupAddresses(addresses).flatMap(street => createAddressRows(street, 'US', createLocalityFinder([])));
}

describe('streets', () => {
  it('joins an abbreviated name with the full one', () => {
    const streets = groupAddresses([buildAddress({ street: 'Oak St.' }), buildAddress(), buildAddress()]);

    expect(streets.map(street => street.name)).toEqual(['Oak Street']);
  });

  it('separates streets of one name in different villages', () => {
    expect(groupAddresses([buildAddress(), buildAddress({ lat: 44.1 })])).toHaveLength(2);
  });
});

describe('addresses', () => {
  it('merges a building with the shop in it', () => {
    expect(listAddressRows([buildAddress(), buildAddress({ lat: 44.0001 })])).toHaveLength(1);
  });

  it.each([
    ['10-14', [10, 12, 14]],
    ['37-12', [37, 12]],
    ['12B', [12]],
    ['rear', []],
  ])('indexes the house number "%s" as %j', (houseNumber, expectedNumbers) => {
    const rows = listAddressRows([buildAddress({ houseNumber })]);

    expect(rows.map(row => row.numericPart)).toEqual(expectedNumbers);
  });
});

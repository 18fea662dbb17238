import { SETUP } from '../../../test/planning';
import { draftOf, NUMBER_FIELDS, readEquipmentDraft } from './equipment-draft';

const read = (field: string, text: string) =>
  readEquipmentDraft({ ...draftOf(SETUP), [field]: text }, [{ name: 'Lens' }]);

test.each([
  ['focal_mm', '1,200', 1200],
  ['focal_mm', ' 10,5 ', 10.5],
  ['focal_mm', '135.125', 135.125],
  ['reducer', '0,800', 0.8],
  ['px_w', '6.000', 6000],
  ['px_w', '6,000', 6000],
  ['px_h', '4 000 px', 4000],
  ['focal_mm', '600mm', 600],
  ['focal_mm', '1.200,5 mm ', 1200.5],
  ['sensor_w_mm', '48,5', 48.5],
  ['reducer', '0.8x', 0.8],
  ['reducer', '× 2', 2],
])('reads %s "%s"', (field, text, value) => {
  expect(read(field, text)).toMatchObject({ numbers: { [field]: value } });
});

test.each([
  ['focal_mm', '5', 'between 10 mm and 10000 mm'],
  ['focal_mm', '12,000', 'between 10 mm and 10000 mm'],
  ['focal_mm', '60 cm', 'not a number'],
  ['focal_mm', '', 'such as 600'],
  ['sensor_w_mm', '.', 'no digits'],
  ['sensor_w_mm', ' −33.9 ', 'between 1 mm and 100 mm'],
  ['reducer', '3.1', 'between 0.3 and 3'],
  ['sensor_w_mm', '1,2,3', 'only one decimal'],
  ['sensor_h_mm', '101', 'between 1 mm and 100 mm'],
  ['px_w', '99', 'between 100 px and 20000 px'],
  ['px_h', '400.5', 'whole number'],
  ['name', '  ', 'Enter a name'],
  ['name', 'x'.repeat(41), '40 characters'],
  ['name', ' LENS ', 'already has this name'],
])('refuses %s "%s"', (field, text, cause) => {
  expect(read(field, text).errors).toEqual({ [field]: expect.stringContaining(cause) });
});

test.each(Object.entries(NUMBER_FIELDS))('the example for %s is valid', (field, { example }) => {
  expect(read(field, example).errors).toEqual({});
});

import Sqlite from 'better-sqlite3';
import { strToU8, zipSync } from 'fflate';
import wkx from 'wkx';

export function zipOf(files: Record<string, string>) {
  return zipSync(
    Object.fromEntries(Object.entries(files).map(([name, text]) => [name, strToU8(text)])),
  );
}

type Cell = string | number | boolean | Date;

function cellXml(value: Cell, reference: string) {
  if (value instanceof Date)
    return `<c r="${reference}" s="1"><v>${value.getTime() / 864e5 + 25_569}</v></c>`;
  if (typeof value === 'string')
    return `<c r="${reference}" t="inlineStr"><is><t>${value}</t></is></c>`;
  return `<c r="${reference}" t="${typeof value === 'boolean' ? 'b' : 'n'}"><v>${Number(value)}</v></c>`;
}

/** An .xlsx file. A date's UTC reading is what its cell shows. */
export function workbook(sheets: Record<string, Cell[][]>) {
  const office = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const main = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';
  const each = <Item>(items: Item[], xml: (item: Item, number: number) => string) =>
    items.map((item, index) => xml(item, index + 1)).join('');
  const names = Object.keys(sheets);
  const sheetXml = (rows: Cell[][]) =>
    `<worksheet ${main}><sheetData>${each(rows, (cells, row) => `<row r="${row}">${each(cells, (cell, column) => cellXml(cell, String.fromCharCode(64 + column) + row))}</row>`)}</sheetData></worksheet>`;
  return zipOf({
    'xl/workbook.xml': `<workbook ${main} xmlns:r="${office}"><sheets>${each(names, (name, n) => `<sheet name="${name}" sheetId="${n}" r:id="r${n}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each(names, (_name, n) => `<Relationship Id="r${n}" Type="${office}/worksheet" Target="sheet${n}.xml"/>`)}<Relationship Id="s" Type="${office}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml': `<styleSheet ${main}><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>`,
    ...Object.fromEntries(
      Object.values(sheets).map((rows, index) => [`xl/sheet${index + 1}.xml`, sheetXml(rows)]),
    ),
  });
}

/** A GeoPackage in Web Mercator. Each row is a geometry as WKT, and a NAME. */
export function geoPackage(layers: Record<string, [wkt: string | null, name: string][]>) {
  const database = new Sqlite(':memory:').exec(`
    create table gpkg_spatial_ref_sys (srs_id, organization, organization_coordsys_id, definition);
    insert into gpkg_spatial_ref_sys values (7, 'epsg', 3857, '');
    create table gpkg_geometry_columns (table_name, column_name, srs_id);`);
  // "GP", version 0, flags for an envelope of four numbers, the system's id, and that envelope.
  const header = Buffer.concat([Buffer.from([0x47, 0x50, 0, 0b11, 7, 0, 0, 0]), Buffer.alloc(32)]);
  for (const [layer, rows] of Object.entries(layers)) {
    database.exec(`create table "${layer}" (fid integer primary key, shape, NAME);
      insert into gpkg_geometry_columns values ('${layer}', 'shape', 7);`);
    for (const [wkt, name] of rows)
      database
        .prepare(`insert into "${layer}" (shape, NAME) values (?, ?)`)
        .run(
          Buffer.concat([header, wkt ? wkx.Geometry.parse(wkt).toWkb() : Buffer.alloc(3)]),
          name,
        );
  }
  return database.serialize();
}

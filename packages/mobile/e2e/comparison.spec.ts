import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';

const simulation = { timeRate: 0 };

/** A drive north, with one reading in each of `values.length` heat cells. */
function createDriveCsv(name: string, day: number, values: number[]) {
  const rows = values.map(
    (value, index) =>
      `drive${day},2026-06-${day}T10:00:${index}0Z,${52.37 + index * 0.0014},4.895,5,cellular,${value},dBm,Northlink,LTE,1,${value},,,,,${name}`
  );
  const header =
    'survey_id,t,lat,lon,accuracy_m,type,value,unit,carrier,network_type,cell_id,rsrp,rsrq,rssi,ap_id,ap_name,survey_name';
  return Buffer.from([header, ...rows].join('\n'));
}

test('two surveys are compared from Archive, in either direction', async ({
  openPhone,
}) => {
  const phone = await openPhone({ simulation });
  await phone.openTab('Archive');
  await phone.importFile(
    'before.csv',
    createDriveCsv('Before', 10, [-110, -110, -100, -90])
  );
  await phone.tapButton('Done');
  await phone.importFile(
    'after.csv',
    createDriveCsv('After', 17, [-98, -100, -92, -95])
  );
  await phone.tapButton('Done');
  await expect(phone.getText(/^After$/)).toBeVisible();

  await phone.tapButton('Select surveys');
  await phone.tapButton('Select all');
  await phone.tapButton('Compare');

  await expect(
    phone.getText('Better in 3 of 4 squares, worse in 1; median +9 dB.')
  ).toBeVisible();
  await expect(phone.getHeatPolygons()).toHaveCount(4);

  await phone.tapButton('Swap');

  await expect(phone.getText('Before is worse than After')).toBeVisible();
});

test('the two SIMs of one drive are compared from Survey Detail', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    simulation: { ...simulation, secondCarrierIndex: 1 },
  });
  await phone.recordSurvey('Cellular', 20);

  await phone.tapButton('Compare');
  await phone.tapButton(/Its other SIM/);

  await expect(
    phone.getControl(/^Skylark .+ Northlink/, 'heading')
  ).toBeVisible();
});

test('a KML export is well-formed XML that keeps a name as text', async ({
  openPhone,
}) => {
  const name = '<script>a & b]]> 東京 📶';
  const phone = await openPhone({ simulation });
  await phone.openTab('Archive');
  await phone.importFile('drive.csv', createDriveCsv(name, 10, [-90, -100]));
  await phone.tapButton('Done');
  await phone.tapButton(/2 readings/);

  await phone.tapButton('Share');
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tapButton(/^Export KML/),
  ]);

  const surveyNames = await phone.page.evaluate(
    text => {
      const kml = new DOMParser().parseFromString(text, 'application/xml');
      const elements = kml.querySelectorAll(
        'parsererror, SimpleData[name=survey_name]'
      );
      return Array.from(elements, element => element.textContent);
    },
    await readFile(await download.path(), 'utf8')
  );
  expect(surveyNames).toEqual([name, name]);
});

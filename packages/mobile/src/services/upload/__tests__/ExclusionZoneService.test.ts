import { FakeApi } from '../../../../test/fakeApi/FakeApi';
import {
  createExclusionZone,
  installFakeTimers,
  launchSignedInPhone,
} from '../../../../test/fakeApi/testPhone';

installFakeTimers();

const zone = createExclusionZone();

let phone;
let service;
beforeEach(async () => {
  phone = await launchSignedInPhone(new FakeApi());
  service = phone.exclusionZoneService;
  await service.saveZone(zone);
});

test('saving a zone again replaces it', async () => {
  await service.saveZone({ ...zone, radiusM: 500 });
  expect(await service.listZones()).toEqual([{ ...zone, radiusM: 500 }]);
});

test('deletes a zone', async () => {
  await service.deleteZone(zone.id);
  expect(await service.listZones()).toEqual([]);
});

test('rejects a radius that is out of range and keeps the zone', async () => {
  await expect(service.saveZone({ ...zone, radiusM: 0 })).rejects.toThrow(
    'Choose a radius'
  );
  expect(await service.listZones()).toEqual([zone]);
});

test('zones survive signing out', async () => {
  await phone.accountService.signOut();
  expect(await service.listZones()).toEqual([zone]);
});

test('zones survive clearing the queues and caches', async () => {
  await phone.clearSharingData();
  expect(await service.listZones()).toEqual([zone]);
});

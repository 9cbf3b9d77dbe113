import { FakeApi } from '../../../../test/fakeApi/FakeApi';
import {
  flushTasks,
  getUserId,
  installFakeTimers,
  launchMemberPhone,
  launchOwnerPhone,
  launchPhone,
  relaunchPhone,
  signIn,
} from '../../../../test/fakeApi/testPhone';

installFakeTimers();

let api;
let owner;
beforeEach(async () => {
  api = new FakeApi();
  owner = await launchOwnerPhone(api);
});

async function expectCurrentInvitation(phone) {
  const [{ fleetToken, pin }] = api.state.fleets;
  expect(await phone.fleetOwnerService.getInvitation()).toMatchObject({
    fleetToken,
    pin,
    mayBeOutdated: false,
  });
}

test('shares the token and PIN through the share sheet', async () => {
  await owner.fleetOwnerService.shareInvitation();
  const [{ fleetToken, pin }] = api.state.fleets;
  expect(owner.platform.shareSheet.sharedTexts).toEqual([
    expect.stringContaining(`Token: ${fleetToken}\nPIN: ${pin}`),
  ]);
});

test('regenerating the PIN keeps the token', async () => {
  const [{ fleetToken }] = api.state.fleets;
  await owner.fleetOwnerService.regeneratePin();

  expect(api.state.fleets[0].fleetToken).toBe(fleetToken);
  await expectCurrentInvitation(owner);
});

test('another phone has no invitation until it regenerates both', async () => {
  const phone = await launchPhone(api);
  await signIn(phone, 'Owner');
  expect(await phone.fleetOwnerService.getInvitation()).toBeNull();

  await phone.fleetOwnerService.regeneratePin();
  await expectCurrentInvitation(phone);
});

test('regenerating the PIN replaces a token that another phone made outdated', async () => {
  const phone = await launchPhone(api);
  await signIn(phone, 'Owner');
  await phone.fleetOwnerService.regeneratePin();

  await owner.fleetOwnerService.regeneratePin();
  await expectCurrentInvitation(owner);
});

test('does not share a PIN whose replacement was never answered', async () => {
  api.failNextRequest('timeoutAfterCommit', '/pin');
  owner.fleetOwnerService.regeneratePin();
  await flushTasks();
  const { fleetOwnerService } = await relaunchPhone(api, owner);

  await expect(fleetOwnerService.shareInvitation()).rejects.toThrow(
    'Regenerate the PIN'
  );
});

test('keeps the PIN when its replacement is rejected', async () => {
  api.failNextRequest('rateLimited', '/pin');
  await expect(owner.fleetOwnerService.regeneratePin()).rejects.toThrow();
  await expectCurrentInvitation(owner);
});

test('keeps the PIN when the phone is offline', async () => {
  api.isOffline = true;
  await expect(owner.fleetOwnerService.regeneratePin()).rejects.toThrow();
  await expectCurrentInvitation(owner);
});

test('a check restores a PIN whose replacement the server did not apply', async () => {
  api.failNextRequest('internalError', '/pin');
  await expect(owner.fleetOwnerService.regeneratePin()).rejects.toThrow();
  await owner.fleetOwnerService.checkInvitation();
  await expectCurrentInvitation(owner);
});

describe('an invitation that another phone has replaced', () => {
  beforeEach(async () => {
    const phone = await launchPhone(api);
    await signIn(phone, 'Owner');
    await phone.fleetOwnerService.regeneratePin();
  });

  test('is not shared', async () => {
    await expect(owner.fleetOwnerService.shareInvitation()).rejects.toThrow(
      'Regenerate the PIN'
    );
  });

  test('stays outdated offline after one check', async () => {
    await owner.fleetOwnerService.checkInvitation();
    api.isOffline = true;
    expect(await owner.fleetOwnerService.checkInvitation()).toMatchObject({
      mayBeOutdated: true,
    });
  });
});

test('removing a member stores the new PIN', async () => {
  const member = await launchMemberPhone(api, owner);
  await owner.fleetOwnerService.removeMember(getUserId(member));
  await expectCurrentInvitation(owner);
});

test('removing a member updates the list', async () => {
  const member = await launchMemberPhone(api, owner);
  await owner.fleetOwnerService.removeMember(getUserId(member));

  expect(await owner.fleetOwnerService.listMembers()).toMatchObject([
    { displayName: 'Owner' },
  ]);
});

test('removing a member updates the member count', async () => {
  const member = await launchMemberPhone(api, owner);
  await owner.fleetService.refreshFleet();
  await owner.fleetOwnerService.removeMember(getUserId(member));
  await flushTasks();

  expect(owner.fleetStore.getState().fleet.memberCount).toBe(1);
});

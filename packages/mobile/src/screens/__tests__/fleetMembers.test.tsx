import { act, screen } from '@testing-library/react-native';

import {
  getUserId,
  joinFleetOf,
  launchPhone,
  PASSWORD,
} from '../../../test/fakeApi/testPhone';
import { installFakeTimers } from '../../../test/recording';
import { pressControl } from '../../../test/renderApp';
import {
  renderMemberApp,
  renderOwnerApp,
} from '../../../test/renderConnectedApp';
import {
  createReadings,
  renderPopulatedFleet,
  uploadSurvey,
} from './fleetFixture';

installFakeTimers();

describe('Members', () => {
  test("shows each member's activity", async () => {
    await uploadSurvey(
      await renderOwnerApp(),
      'Harbour',
      createReadings([0, 1])
    );

    await pressControl(/Fleet/);
    await pressControl('Members');

    expect(
      screen.getByText(/^1 upload · 2 readings\sLast upload \d/)
    ).toBeOnTheScreen();
  });

  test('tells apart two people with one name', async () => {
    const app = await renderOwnerApp();
    const secondAda = await launchPhone(app.api);
    await secondAda.accountService.signUp({
      email: 'other@example.com',
      password: PASSWORD,
      displayName: 'Ada',
    });
    await act(() => joinFleetOf(secondAda, app));

    await pressControl(/Fleet/);
    await pressControl('Members');

    expect(screen.getByText(/^Ada #\w+ \(you\)$/)).toBeOnTheScreen();
    expect(screen.getByText(/^Ada #\w+$/)).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  async function listRemainingNames({ owner }) {
    const uploads = await owner.fleetUploadService.listUploads();
    return uploads.map(({ name }) => name);
  }

  test.each([
    [/^Leave and keep/, ['Harbour', 'Ring road']],
    [/^Leave and withdraw/, ['Ring road']],
  ])('with %s leaves the fleet %j', async (buttonLabel, expectedNames) => {
    const app = await renderPopulatedFleet();

    await pressControl('Leave');
    await pressControl(buttonLabel);

    expect(app.fleetStore.getState().fleet).toBeNull();
    expect(await listRemainingNames(app)).toEqual(expectedNames);
  });

  test('without uploads needs only a confirmation', async () => {
    const { fleetStore } = await renderMemberApp();
    await pressControl(/Fleet/);

    await pressControl('Leave');

    expect(fleetStore.getState().fleet).toBeNull();
  });

  test.each([
    ['Withdraw “Harbour”', ['Ring road']],
    ['Withdraw all 2 uploads', []],
  ])(
    'a removed member can still choose %s',
    async (buttonLabel, expectedNames) => {
      const app = await renderMemberApp();
      await uploadSurvey(app, 'Harbour');
      await uploadSurvey(app, 'Ring road');
      await app.owner.fleetOwnerService.removeMember(getUserId(app));
      await pressControl(/Fleet/);
      await pressControl(/^Uploads in former fleets/);

      await pressControl(buttonLabel);

      expect(await listRemainingNames(app)).toEqual(expectedNames);
    }
  );
});

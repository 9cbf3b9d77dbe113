// Picking the image of a plan, and when it is deleted.
import { createTestPlatform } from '../../../../test/createTestPlatform';
import {
  createFloorPlan,
  createPlanWithImage,
  HALL,
  storeIndoorSurvey,
} from '../../../../test/indoor';
import { createServices } from '../../createServices';
import { listEarlierPlans } from '../createFloorPlan';
import { pickPlanImage } from '../planImages';

async function storeSurveysWithImage(surveyCount) {
  const services = createServices(createTestPlatform());
  const floorPlan = await createPlanWithImage(services.platform);
  const surveyIds = [];
  while (surveyIds.length < surveyCount) {
    const survey = await storeIndoorSurvey(services.database, [[1, 1, 500]], {
      floorPlan,
    });
    surveyIds.push(survey.id);
  }
  const listImageIds = () => services.platform.imageStorage.listImageIds();
  return { ...services, floorPlan, surveyIds, listImageIds };
}

test.each([
  ['a PDF', 'plan.pdf', '%PDF-1.7'],
  ['a damaged image', 'plan.jpg', 'not a picture'],
])('%s gives a message that says what to choose', async (_, name, content) => {
  const platform = createTestPlatform();
  platform.fileStorage.setPickedFile(name, content);

  await expect(pickPlanImage(platform)).rejects.toThrow(
    /Choose a JPEG or PNG. For a PDF, take a screenshot/
  );
});

test('the picked copy, which has the camera metadata, is deleted', async () => {
  const platform = createTestPlatform();

  await createPlanWithImage(platform);

  expect(platform.fileStorage.files.size).toBe(0);
});

test('a picture stays while another survey uses it', async () => {
  const app = await storeSurveysWithImage(2);

  await app.surveyArchive.deleteSurveys([app.surveyIds[0]]);

  expect(await app.listImageIds()).toEqual([app.floorPlan.imageId]);
});

test('a picture goes with its last survey', async () => {
  const app = await storeSurveysWithImage(2);

  await app.surveyArchive.deleteSurveys(app.surveyIds);

  expect(await app.listImageIds()).toEqual([]);
});

test('a deletion leaves a picture whose survey has not started yet', async () => {
  const app = await storeSurveysWithImage(1);
  const { imageId } = await createPlanWithImage(app.platform);

  await app.surveyArchive.deleteSurveys(app.surveyIds);

  expect(await app.listImageIds()).toEqual([imageId]);
});

test('Clear local data deletes every picture', async () => {
  const app = await storeSurveysWithImage(1);
  await createPlanWithImage(app.platform);

  await app.clearLocalData();

  expect(await app.listImageIds()).toEqual([]);
});

test('a launch deletes only the pictures that no survey uses', async () => {
  const app = await storeSurveysWithImage(1);
  await createPlanWithImage(app.platform);

  await createServices(app.platform).startServices();

  expect(await app.listImageIds()).toEqual([app.floorPlan.imageId]);
});

test('a picture can be put under a blank plan, which keeps its rooms', async () => {
  const app = createServices(createTestPlatform());
  const { id } = await storeIndoorSurvey(app.database, [[1, 1, 500]], {
    floorPlan: createFloorPlan({ rooms: [HALL] }),
  });
  const imagePlan = await createPlanWithImage(app.platform, { widthM: 30 });

  await app.floorPlanEditor.setImage(id, imagePlan);

  expect((await app.surveyArchive.findSurvey(id)).floorPlan).toEqual({
    ...imagePlan,
    rooms: [HALL],
  });
});

test('a plan of several surveys is offered once', async () => {
  const app = await storeSurveysWithImage(2);

  const plans = listEarlierPlans(await app.surveyArchive.listSurveys());

  expect(plans.map(({ floorPlan }) => floorPlan)).toEqual([app.floorPlan]);
});

// Sets up the Fleet layer for its contract tests.
/** Uploads `readings` to a new fleet, and returns a function that queries it. */
export async function createLayer(api, readings, signalType = 'cellular') {
  const { owner, path } = await api.createFleet();
  await owner.uploadSurvey(path, readings, { signalType });
  return (query = {}) => owner.getHeat(path, query);
}

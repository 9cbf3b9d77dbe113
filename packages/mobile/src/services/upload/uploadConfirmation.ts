// What an upload will share and remove, in the user's words.
import { formatCount } from '../../helpers/formatNumber';
import type { Survey } from '../../models/survey';
import type { Confirmation } from '../../platform/Platform';
import { getDefinitionOfSurvey } from '../../signals/signalDefinitions';
import type { UploadPreview } from './FleetUploadService';

function describeSharedData(survey: Survey, preview: UploadPreview): string {
  const fields = getDefinitionOfSurvey(survey).hasCarriers
    ? 'values, time, carrier, network type'
    : 'value, time';
  return `The fleet gets the survey’s name, your name and ${formatCount(preview.sharedReadingCount, 'reading')}, each with its ${fields} and 150 m square.\n\nExact positions, spots, cell IDs and network names stay on this phone.`;
}

function describeExclusion(
  survey: Survey,
  { excludedReadingCount, affectedUploads }: UploadPreview
): string {
  const otherNames = affectedUploads
    .filter(({ id }) => id !== survey.id)
    .map(({ name }) => `“${name}”`);
  const sentences = [
    `Your private areas hold back ${formatCount(excludedReadingCount, 'reading')}.`,
  ];
  if (affectedUploads.length > 0) {
    sentences.push('Any that you uploaded earlier leave the fleet.');
  }
  if (otherNames.length > 0) {
    sentences.push(
      `To remove them, this also uploads ${otherNames.join(', ')} again.`
    );
  }
  return sentences.join(' ');
}

export function createUploadConfirmation(
  survey: Survey,
  fleetName: string,
  preview: UploadPreview
): Confirmation {
  if (preview.sharedReadingCount === 0) {
    return {
      title: `Withdraw from ${fleetName}?`,
      message: `This survey has nothing left to share. ${describeExclusion(survey, preview)}`,
      confirmLabel: 'Withdraw',
    };
  }
  const paragraphs = [describeSharedData(survey, preview)];
  if (preview.excludedReadingCount > 0) {
    paragraphs.push(describeExclusion(survey, preview));
  }
  return {
    title: `Upload to ${fleetName}?`,
    message: paragraphs.join('\n\n'),
    confirmLabel: 'Upload',
  };
}

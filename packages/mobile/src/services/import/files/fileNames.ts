// The name of a survey whose file gives it none.

/** An IMEI or IMSI has 15 digits, and a date with its time has 14. */
const DEVICE_IDENTIFIER_PATTERN = /[_ -]?\d{15,}/g;

export function getSurveyNameOfFile(fileName: string): string {
  return fileName
    .replace(/\.\w+(\.gz)?$/i, '')
    .replace(DEVICE_IDENTIFIER_PATTERN, '');
}

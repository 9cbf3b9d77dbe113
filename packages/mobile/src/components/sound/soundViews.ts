// The sound parts of the shared screens.
import type { SignalViews } from '../signal/SignalViews';
import { SoundHeadline } from './SoundHeadline';
import { SoundSections } from './SoundSections';

export const SOUND_VIEWS: SignalViews = {
  LiveHeadline: SoundHeadline,
  SurveyValueSections: SoundSections,
};

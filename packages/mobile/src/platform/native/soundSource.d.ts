// Each platform has its own file, because importing react-native-audio-api
// throws on Android, where it is not linked.
import type { SoundSource } from '../SoundSource';

export function createSoundSource(): SoundSource;

// Implemented by ImageModule.kt and WavetrailImage.mm.
import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type NativeImageSize = { widthPx: number; heightPx: number };

export interface Spec extends TurboModule {
  /**
   * Writes an upright JPEG without metadata. The system's decoder downsamples
   * while it reads. Resolves to null if `sourcePath` does not decode.
   */
  convertImage(
    sourcePath: string,
    destinationPath: string,
    maxSidePx: number
  ): Promise<NativeImageSize | null>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('WavetrailImage');

// The sound part of Survey Detail.
import type { ReactElement } from 'react';

import type { SurveySectionsProps } from '../analysis/SurveySectionsProps';
import { ValueSections } from '../analysis/ValueSections';
import { NoiseLevelSection } from './NoiseLevelSection';

export function SoundSections(props: SurveySectionsProps): ReactElement {
  const { distribution, equivalentLevelDb = null } = props.analysis;
  return (
    <ValueSections {...props}>
      {distribution && (
        <NoiseLevelSection
          distribution={distribution}
          equivalentLevelDb={equivalentLevelDb}
        />
      )}
    </ValueSections>
  );
}

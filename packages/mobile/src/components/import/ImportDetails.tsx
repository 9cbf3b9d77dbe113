// What an import assumed, and which rows it skipped and why.
import { groups, sum } from 'd3-array';
import type { ReactElement } from 'react';

import { formatCount } from '../../helpers/formatNumber';
import type {
  ImportResult,
  SkippedRowGroup,
} from '../../services/import/ImportResult';
import { AppText } from '../common/AppText';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

interface ImportDetailsProps {
  result: ImportResult;
}

/** Names the lines of the file with the most skipped rows. */
function describeLocations([
  largestGroup,
  ...otherGroups
]: SkippedRowGroup[]): string {
  const { rowCount, firstLineNumbers, fileName } = largestGroup;
  const noun = rowCount === 1 ? 'Line' : 'Lines';
  const ellipsis = rowCount > firstLineNumbers.length ? ', …' : '';
  const otherFiles =
    otherGroups.length > 0
      ? `, and in ${formatCount(otherGroups.length, 'other file')}`
      : '';
  return `${noun} ${firstLineNumbers.join(', ')}${ellipsis} of ${fileName}${otherFiles}`;
}

export function ImportDetails({
  result: { notes, skippedRowGroups },
}: ImportDetailsProps): ReactElement {
  return (
    <>
      {notes.length > 0 && (
        <Section title="Notes">
          {notes.map(note => (
            <AppText key={note} variant="secondary" color="secondaryText">
              {note}
            </AppText>
          ))}
        </Section>
      )}
      {skippedRowGroups.length > 0 && (
        <Section title="Skipped rows">
          <ListGroup>
            {groups(skippedRowGroups, group => group.reason).map(
              ([reason, fileGroups]) => (
                <ListRow
                  key={reason}
                  title={reason}
                  subtitle={describeLocations(fileGroups)}
                  value={formatCount(
                    sum(fileGroups, group => group.rowCount),
                    'row'
                  )}
                />
              )
            )}
          </ListGroup>
        </Section>
      )}
    </>
  );
}

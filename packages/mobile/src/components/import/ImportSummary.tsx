// What an import added, and which rows it skipped and why.
import type { ReactElement } from 'react';

import { formatCount, formatNumber } from '../../helpers/formatNumber';
import type { ImportResult } from '../../services/import/ImportResult';
import { AppText } from '../common/AppText';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { StatisticTiles } from '../common/StatisticTiles';

interface ImportSummaryProps {
  result: ImportResult;
}

export function ImportSummary({ result }: ImportSummaryProps): ReactElement {
  const { pointMeasurementCount, skippedRowGroups } = result;
  return (
    <>
      <StatisticTiles
        statistics={[
          {
            label: result.surveys.length === 1 ? 'Survey' : 'Surveys',
            value: formatNumber(result.surveys.length),
          },
          { label: 'Readings', value: formatNumber(result.readingCount) },
          ...(pointMeasurementCount > 0
            ? [{ label: 'Spots', value: formatNumber(pointMeasurementCount) }]
            : []),
          { label: 'Skipped', value: formatNumber(result.skippedRowCount) },
        ]}
      />
      {result.warnings.map(warning => (
        <Notice key={warning} tone="warning" message={warning} />
      ))}
      {result.notes.map(note => (
        <AppText key={note} variant="secondary" color="secondaryText">
          {note}
        </AppText>
      ))}
      {skippedRowGroups.length > 0 && (
        <Section title="Skipped rows">
          <ListGroup>
            {skippedRowGroups.map(
              ({ reason, rowCount, firstLineNumbers, fileName }) => {
                const noun = rowCount === 1 ? 'Line' : 'Lines';
                const ellipsis =
                  rowCount > firstLineNumbers.length ? ', …' : '';
                return (
                  <ListRow
                    key={`${fileName}/${reason}`}
                    title={reason}
                    subtitle={`${noun} ${firstLineNumbers.join(', ')}${ellipsis} of ${fileName}`}
                    value={formatCount(rowCount, 'row')}
                  />
                );
              }
            )}
          </ListGroup>
        </Section>
      )}
    </>
  );
}

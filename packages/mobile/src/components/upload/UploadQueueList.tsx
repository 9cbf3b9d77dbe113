// The uploads that have not finished, each with its state.
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/common/useAction';
import { describeUploadStatus } from '../../services/upload/uploadStatus';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { RoundButton } from '../common/RoundButton';
import { Section } from '../common/Section';

export function UploadQueueList(): ReactElement | null {
  const { uploadQueue, uploadQueueStore } = useServices();
  const items = useStore(uploadQueueStore, state => state.items);
  const retry = useAction((surveyId: string) =>
    uploadQueue.retryUpload(surveyId)
  );
  const cancellation = useAction((surveyId: string) =>
    uploadQueue.cancelUpload(surveyId)
  );
  if (items.length === 0) {
    return null;
  }
  return (
    <Section title="Upload queue">
      <ListGroup>
        {items.map(item => (
          <ListRow
            key={item.surveyId}
            title={item.surveyName}
            subtitle={describeUploadStatus(item)}
            accessory={
              <>
                {item.canRetry && (
                  <RoundButton
                    icon={RotateCw}
                    label={`Retry ${item.surveyName}`}
                    onPress={() => retry.run(item.surveyId)}
                  />
                )}
                <RoundButton
                  icon={X}
                  label={`Cancel upload of ${item.surveyName}`}
                  onPress={() => cancellation.run(item.surveyId)}
                />
              </>
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}

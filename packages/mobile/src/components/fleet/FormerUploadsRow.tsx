// Opens the user's uploads in former fleets. Renders nothing without any.
import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';

import { formatNumber } from '../../helpers/formatNumber';
import { useFormerUploads } from '../../hooks/fleet/useFormerUploads';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

export function FormerUploadsRow(): ReactElement | null {
  const navigation = useNavigation();
  const { data: uploads = [] } = useFormerUploads();
  if (uploads.length === 0) {
    return null;
  }
  return (
    <ListGroup isInset>
      <ListRow
        icon={History}
        title="Uploads in former fleets"
        value={formatNumber(uploads.length)}
        hasChevron
        onPress={() => navigation.navigate('FormerUploads')}
      />
    </ListGroup>
  );
}

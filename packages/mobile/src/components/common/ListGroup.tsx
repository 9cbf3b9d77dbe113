// Separates its rows with hairlines, optionally on a rounded panel.
import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '../../context/DesignTokensContext';
import { RADII, SPACING } from '../../theme/layout';
import { Hairline } from './Hairline';

interface ListGroupProps extends PropsWithChildren {
  isInset?: boolean;
}

export function ListGroup({ isInset, children }: ListGroupProps): ReactElement {
  const { colors } = useDesignTokens();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View
      style={isInset && [styles.inset, { backgroundColor: colors.grouped }]}
    >
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Hairline />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACING.l, borderRadius: RADII.l },
});

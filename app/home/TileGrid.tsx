import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/Row';
import { useHasLargeText } from '@/components/useHasLargeText';

/** Two columns, or one at large font sizes. */
export function TileGrid({ children }: PropsWithChildren): ReactElement {
  const cellStyle = useHasLargeText() ? styles.fullCell : styles.halfCell;
  return (
    <Row wrap align="stretch">
      {Children.map(children, (tile) => (
        <View style={cellStyle}>{tile}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  fullCell: { flexBasis: '100%' },
  halfCell: { flexBasis: '40%', flexGrow: 1 },
});

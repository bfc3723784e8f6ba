import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/theme/usePalette';

import { GroupTitle } from './GroupTitle';
import { Surface } from './Surface';

interface Props {
  title?: string;
  children: ReactNode;
}

/** A card of rows with dividers between them. */
export function ListGroup({ title, children }: Props): ReactNode {
  const palette = usePalette();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {title !== undefined && <GroupTitle title={title} />}
      <Surface style={styles.card}>
        {rows.map((row, rowIndex) => (
          <View
            key={row.key}
            style={rowIndex > 0 && [styles.dividedRow, { borderColor: palette.divider }]}
          >
            {row}
          </View>
        ))}
      </Surface>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingVertical: 0 },
  dividedRow: { borderTopWidth: 1 },
});

import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from './Divider';
import { Surface } from './Surface';

interface ListGroupProps {
  children: ReactNode;
}

/** Rows on one bordered surface, with a divider between each two. */
export function ListGroup({ children }: ListGroupProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Surface style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Surface>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, padding: 0, overflow: 'hidden' },
});

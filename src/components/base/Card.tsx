import { Divider, makeStyles } from '@rneui/themed';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { radii } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

interface CardProps extends ViewProps {
  isHighlighted?: boolean;
}

const HIGHLIGHT_WIDTH = 2;

export function Card({ isHighlighted, style, ...props }: CardProps) {
  const styles = useStyles();
  return <View {...props} style={[styles.card, isHighlighted && styles.highlighted, style]} />;
}

function RowDivider() {
  return <Divider width={1} color={useColors().divider} style={useStyles().divider} />;
}

/** A card of full-width rows with dividers between them. */
export function ListCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.listCard}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <RowDivider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

/** One row of a virtualised list, drawn so that the rows together look like a `ListCard`. */
export function ListCardItem(props: { index: number; itemCount: number; children: ReactNode }) {
  const styles = useStyles();
  const isFirst = props.index === 0;
  const isLast = props.index === props.itemCount - 1;
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {!isFirst && <RowDivider />}
      {props.children}
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    padding: spacing.lg,
    gap: spacing.md,
  },
  highlighted: {
    borderWidth: HIGHLIGHT_WIDTH,
    borderColor: colors.primary,
    padding: spacing.lg - HIGHLIGHT_WIDTH,
  },
  divider: { marginHorizontal: spacing.lg },
  listCard: { backgroundColor: colors.surface, borderRadius: radii.card, overflow: 'hidden' },
  item: { backgroundColor: colors.surface, overflow: 'hidden' },
  firstItem: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastItem: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));

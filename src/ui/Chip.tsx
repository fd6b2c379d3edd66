import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Icon, type IconShape } from './pictures/Icon';
import { Text } from './Text';
import { radius, space, themedStyles } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  label: string;
  icon?: IconShape;
  /** Leave it out for a chip that only opens something. */
  selected?: boolean;
  /** For a chip that shares a line which cannot wrap. */
  maxFontSizeMultiplier?: number;
  /** Has its icon above its label, which makes it narrow. */
  stacked?: boolean;
}

export function Chip({
  label,
  icon,
  selected,
  maxFontSizeMultiplier,
  stacked,
  style,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const colour = selected ? 'onAccent' : 'text';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      {...rest}
      style={[styles.chip, stacked && styles.stacked, selected && styles.selected, style]}
    >
      {icon && <Icon shape={icon} colour={colour} size={18} />}
      <Text
        type="label"
        colour={colour}
        align={stacked ? 'center' : undefined}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Moves one thing to the front, so that a strip opens with the chosen chip in view. */
export function withFirst<Thing extends { id: string }>(
  things: readonly Thing[],
  id: string | null,
): Thing[] {
  return [...things].sort((a, b) => Number(b.id === id) - Number(a.id === id));
}

/** A line of chips or tiles that scrolls sideways, from one edge of the screen to the other. */
export function Strip({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((colours) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.m,
    borderRadius: radius.m,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.surface,
  },
  stacked: { flexDirection: 'column', gap: 0, paddingHorizontal: space.s },
  selected: { backgroundColor: colours.accent, borderColor: colours.accent },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.l },
  stripContent: { gap: space.s, paddingHorizontal: space.l },
}));

/** One of a row of things to do, which share its width. */
export function actionChip(
  testID: string,
  icon: IconShape,
  label: string,
  onPress: () => unknown,
): ReactElement {
  return <Chip icon={icon} label={label} onPress={onPress} testID={testID} style={{ flexGrow: 1 }} />;
}

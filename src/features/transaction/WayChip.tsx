import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Icon, type IconShape } from '@/ui/pictures/Icon';
import { Text } from '@/ui/Text';
import { radius, space, themedStyles } from '@/ui/theme';
import { Touchable, type TouchableProps } from '@/ui/Touchable';

interface Props extends TouchableProps {
  label: string;
  icon?: IconShape;
  /** Leave it out for a chip that only opens something. */
  selected?: boolean;
  /** Shares what is left of its line. */
  grow?: boolean;
}

/** A small word under a picture, so that five or six fit across a small phone. */
export function WayChip({ label, icon, selected, grow, ...rest }: Props): ReactElement {
  const styles = useStyles();
  const opens = selected === undefined;
  const colour = selected ? 'onAccent' : opens ? 'accent' : 'text';
  return (
    <Touchable
      role={opens ? 'button' : 'checkbox'}
      aria-checked={selected}
      {...rest}
      style={[styles.chip, grow && styles.grow, opens && styles.opens, selected && styles.selected]}
    >
      {icon && <Icon shape={icon} colour={colour} size={20} />}
      <Text type={icon ? 'small' : 'label'} colour={colour} maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Takes what is left of a line, and scrolls sideways if that is too little. */
export function Sideways({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={useStyles().line}
      contentContainerStyle={useStyles().sideways}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((colours) => ({
  chip: {
    alignItems: 'center',
    paddingHorizontal: 6,
    borderRadius: radius.m,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.surface,
  },
  grow: { flexGrow: 1 },
  opens: { backgroundColor: colours.accentSoft, borderColor: colours.accentSoft },
  selected: { backgroundColor: colours.accent, borderColor: colours.accent },
  line: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  sideways: { flexGrow: 1, gap: space.xs },
}));

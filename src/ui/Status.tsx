import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconShape } from './pictures/Icon';
import { Picture, type Look } from './pictures/Picture';
import { Text } from './Text';
import { radius, space, themedStyles, useTint, type Tone } from './theme';

export function Badge({
  label,
  icon,
  testID,
}: {
  label: string;
  icon?: IconShape;
  testID?: string;
}): ReactElement {
  const styles = useStyles();
  const { ink, ground } = useTint('warning');
  return (
    <View testID={testID} style={[styles.badge, { backgroundColor: ground }]}>
      {icon && <Icon shape={icon} ink={ink} size={14} />}
      <Text type="small" style={{ color: ink }}>
        {label}
      </Text>
    </View>
  );
}

interface CalloutProps {
  text: string;
  icon: IconShape;
  tone?: Tone;
  /** Buttons, under the text. */
  children?: ReactNode;
  testID?: string;
}

/** A sentence that the user should notice. */
export function Callout({ text, icon, tone = 'accent', children, testID }: CalloutProps): ReactElement {
  const styles = useStyles();
  const { ink, ground } = useTint(tone);
  return (
    <View testID={testID} style={[styles.callout, { backgroundColor: ground }]}>
      <View style={styles.calloutText}>
        <Icon shape={icon} ink={ink} />
        <Text>{text}</Text>
      </View>
      {children}
    </View>
  );
}

/** `percent` may pass 100; the bar stops there. */
export function ProgressBar({
  percent,
  label,
  tone = 'accent',
  testID,
}: {
  percent: number;
  label: string;
  tone?: Tone;
  testID?: string;
}): ReactElement {
  const styles = useStyles();
  const shown = Math.max(0, Math.min(100, Math.floor(percent)));
  const { ink } = useTint(tone);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={shown}
      testID={testID}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${shown}%`, backgroundColor: ink }]} />
    </View>
  );
}

/** What an empty list says, with what to do next. */
export function EmptyState({ text, look }: { text: string; look: Look }): ReactElement {
  return (
    <View style={useStyles().empty}>
      <Picture {...look} size={64} />
      <Text colour="muted" align="center">
        {text}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 6,
  },
  callout: { gap: space.s, padding: space.m, borderRadius: radius.m },
  calloutText: { flexDirection: 'row', gap: space.m },
  track: { height: 10, borderRadius: radius.round, backgroundColor: colours.sunken, overflow: 'hidden' },
  bar: { height: '100%', borderRadius: radius.round },
  empty: { alignItems: 'center', gap: space.m, padding: space.xl },
}));
